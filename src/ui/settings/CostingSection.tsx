import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Percent from 'lucide-react-native/icons/percent';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';

import type { Settings } from '@/core/schema';
import { deduplicateLabels } from '@/core/text';
import { screenTitles } from '@/i18n/screenTitles';
import { settingsStrings } from '@/i18n/settings';
import { useFormatter } from '@/providers/FormatterProvider';
import { ListCard } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Section } from '@/ui/components/Section';

import type { NumericSettingName } from './NumericSettingScreen';

function NumericSettingItem({
  name,
  ...itemProps
}: {
  name: NumericSettingName;
  icon: LucideIcon;
  value: string;
}): ReactElement {
  return (
    <MenuItem
      title={settingsStrings.numericSettings[name].title}
      onPress={() => router.navigate(`/settings/edit/${name}`)}
      {...itemProps}
    />
  );
}

export function CostingSection({ settings }: { settings: Settings }): ReactElement {
  const { currencySymbol, formatMoney, formatNumber } = useFormatter();
  return (
    <Section title={settingsStrings.costing}>
      <ListCard>
        <MenuItem
          icon={Coins}
          title={screenTitles.currency}
          value={deduplicateLabels([settings.currencyCode, currencySymbol]).join(' ')}
          onPress={() => router.navigate('/settings/currency')}
        />
        <NumericSettingItem
          name="defaultHourlyRate"
          icon={Clock}
          value={formatMoney(settings.defaultHourlyRate)}
        />
        <NumericSettingItem
          name="priceMultiplier"
          icon={Calculator}
          value={`×${formatNumber(settings.priceMultiplier)}`}
        />
        <NumericSettingItem
          name="lowStockThreshold"
          icon={ShoppingBasket}
          value={formatNumber(settings.lowStockThreshold)}
        />
        <MenuItem
          icon={Percent}
          title={screenTitles.fees}
          value={settingsStrings.feeSummary(settings.feeRules.map((rule) => rule.platform))}
          onPress={() => router.navigate('/settings/fees')}
        />
      </ListCard>
    </Section>
  );
}
