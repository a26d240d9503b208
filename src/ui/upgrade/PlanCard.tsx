import { router } from 'expo-router';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_LIMITS } from '@/core/limits';
import type { AppData } from '@/core/schema';
import { upgradeStrings } from '@/i18n/upgrade';
import { Button } from '@/ui/components/Button';
import { Card, ListCard } from '@/ui/components/Card';
import { IconTile } from '@/ui/components/IconTile';
import { ListItem } from '@/ui/components/ListItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { SplitRow } from '@/ui/components/SplitRow';
import { TextLink } from '@/ui/components/TextLink';
import { ThemedText } from '@/ui/components/ThemedText';
import { spacing } from '@/ui/tokens';
import { useStackedLayout } from '@/ui/useStackedLayout';

import { PurchaseNotice } from './PurchaseNotice';
import { usePurchase } from './usePurchase';

/** The plan and its usage, at the top of Settings. */
export function PlanCard({
  data: { settings, materials, products },
}: {
  data: AppData;
}): ReactElement {
  const { runningOperation, failure, runOperation } = usePurchase();
  const isStacked = useStackedLayout();

  if (settings.proUnlocked) {
    return (
      <ListCard>
        <ListItem
          leading={<IconTile icon={InfinityIcon} iconColor="accent" size={48} />}
          title={upgradeStrings.unlimitedPlan}
          subtitle={upgradeStrings.unlimitedUsage(materials.length, products.length)}
        />
      </ListCard>
    );
  }

  const purchaseButtons = (
    <View style={[styles.buttons, isStacked && styles.stackedButtons]}>
      <Button
        style={styles.upgradeButton}
        label={upgradeStrings.upgrade}
        onPress={() => router.navigate('/upgrade')}
      />
      <TextLink
        label={runningOperation ? upgradeStrings.restoring : upgradeStrings.restore}
        onPress={() => runOperation('restore')}
      />
    </View>
  );

  return (
    <Card>
      <SplitRow trailing={purchaseButtons}>
        <ThemedText variant="sectionTitle">{upgradeStrings.freePlan}</ThemedText>
        <SecondaryText>
          {upgradeStrings.materialUsage(materials.length, FREE_LIMITS.materials)}
        </SecondaryText>
        <SecondaryText>
          {upgradeStrings.productUsage(products.length, FREE_LIMITS.products)}
        </SecondaryText>
      </SplitRow>
      {failure && <PurchaseNotice failure={failure} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'center', gap: spacing.md },
  stackedButtons: { width: '100%', paddingTop: spacing.sm },
  upgradeButton: { alignSelf: 'stretch' },
});
