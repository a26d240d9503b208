import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { FIELD_BOUNDS } from '@/core/bounds';
import { useAppData } from '@/hooks/useAppData';
import { feeStrings } from '@/i18n/fees';
import { useFormatter } from '@/providers/FormatterProvider';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { MenuItem } from '@/ui/components/MenuItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';

export function FeeRulesScreen(): ReactElement {
  const { feeRules } = useAppData().settings;
  const { formatMoney, formatNumber } = useFormatter();
  const addButton = (
    <Button
      icon={Plus}
      label={feeStrings.add}
      isDisabled={feeRules.length >= FIELD_BOUNDS.feeRuleCount}
      onPress={() => router.navigate('/settings/fee-rule')}
    />
  );

  if (feeRules.length === 0) {
    return (
      <ScrollScreen actions={addButton}>
        <EmptyState
          icon={Percent}
          title={feeStrings.emptyTitle}
          message={feeStrings.emptyMessage}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen actions={addButton}>
      <ListCard>
        {feeRules.map(({ platform, feePercent, fixedAmount }, index) => (
          <MenuItem
            key={platform}
            title={platform}
            subtitle={feeStrings.ruleSummary(formatNumber(feePercent), formatMoney(fixedAmount))}
            onPress={() => router.navigate({ pathname: '/settings/fee-rule', params: { index } })}
          />
        ))}
      </ListCard>
      <SecondaryText variant="caption">{feeStrings.explanation}</SecondaryText>
    </ScrollScreen>
  );
}
