import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLLECTION_NAMES, type AppData } from '@/core/schema';
import { backupStrings } from '@/i18n/backup';
import { useFormatter } from '@/providers/FormatterProvider';
import { Card } from '@/ui/components/Card';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedText } from '@/ui/components/ThemedText';
import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

interface ImportComparisonProps {
  backupData: AppData;
  /** Null when the phone's data could not be loaded. */
  currentData: AppData | null;
}

/** The record counts of a backup beside those that it would replace. */
export function ImportComparison({ backupData, currentData }: ImportComparisonProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { backupColumn, phoneColumn } = backupStrings;
  const nameStyle = useWindowDimensions().fontScale > 1 ? styles.stackedName : styles.name;

  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <View style={nameStyle} />
        <SecondaryText variant="caption" align="right" style={layoutStyles.fill}>
          {backupColumn}
        </SecondaryText>
        <SecondaryText variant="caption" align="right" style={layoutStyles.fill}>
          {phoneColumn}
        </SecondaryText>
      </View>
      {COLLECTION_NAMES.map((collection) => {
        const name = backupStrings.collections[collection];
        const backupCount = formatNumber(backupData[collection].length);
        const currentCount = currentData
          ? formatNumber(currentData[collection].length)
          : backupStrings.unknownCount;
        return (
          <View
            key={collection}
            accessible
            aria-label={`${name}, ${backupColumn} ${backupCount}, ${phoneColumn} ${currentCount}`}
            style={styles.row}
          >
            <ThemedText variant="secondary" style={nameStyle}>
              {name}
            </ThemedText>
            <ThemedText variant="link" align="right" isTabular style={layoutStyles.fill}>
              {backupCount}
            </ThemedText>
            <SecondaryText align="right" isTabular style={layoutStyles.fill}>
              {currentCount}
            </SecondaryText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.xs },
  name: { width: 76 },
  stackedName: { width: '100%' },
});
