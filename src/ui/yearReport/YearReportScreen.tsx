import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getMonthKey } from '@/core/dates';
import { calculateYearReport, type ProfitStatement } from '@/core/yearReport';
import { useAppData } from '@/hooks/useAppData';
import { formatMonthName } from '@/i18n/dateFormat';
import { saleStrings } from '@/i18n/sales';
import { screenTitles } from '@/i18n/screenTitles';
import { yearReportStrings } from '@/i18n/yearReport';
import { useFormatter } from '@/providers/FormatterProvider';
import { useAdapters } from '@/providers/StoreProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { exportYearReportPdf } from '@/services/exports/yearReportPdf';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { FittedAmount } from '@/ui/components/FittedAmount';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { Section } from '@/ui/components/Section';
import { TextLink } from '@/ui/components/TextLink';
import { ValueRow } from '@/ui/components/ValueRow';
import { useFileExport } from '@/ui/exports/useFileExport';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';
import { createThemedStyles, getProfitColor } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { ProfitStatementCard } from './ProfitStatementCard';

function MonthsSection({ months }: { months: readonly ProfitStatement[] }): ReactElement {
  const { formatMoney } = useFormatter();
  const currentMonthKey = getMonthKey(useTodayKey());
  const startedMonths = months.filter(
    (month) => month.periodKey <= currentMonthKey || month.saleCount > 0,
  );
  return (
    <Section title={yearReportStrings.monthlySalesProfitTitle}>
      <Card>
        {startedMonths.map(({ periodKey, saleCount, profit }) => (
          <ValueRow
            key={periodKey}
            label={formatMonthName(periodKey)}
            note={saleStrings.count(saleCount)}
            value={formatMoney(profit)}
            valueColor={getProfitColor(profit)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function YearReportScreen({ yearKey }: { yearKey: string }): ReactElement {
  const styles = useStyles();
  const data = useAppData();
  const adapters = useAdapters();
  const { formatMoney } = useFormatter();
  const exportFile = useFileExport();
  const report = useMemo(() => calculateYearReport(data, yearKey), [data, yearKey]);

  return (
    <ScrollScreen
      actions={
        <Button
          icon={FileText}
          label={yearReportStrings.exportPdf}
          onPress={() => exportFile(() => exportYearReportPdf(adapters, data, yearKey))}
        />
      }
    >
      <View style={styles.summary}>
        <SecondaryText color="onPrimaryContainerSecondary">{`${yearKey} · ${yearReportStrings.profitBeforeOwnPay}`}</SecondaryText>
        <FittedAmount variant="mainAmount" color="onPrimaryContainer">
          {formatMoney(report.profitBeforeOwnPay)}
        </FittedAmount>
      </View>
      <ProfitStatementCard statement={report} />
      <SecondaryText variant="caption">{yearReportStrings.disclaimer}</SecondaryText>
      <Section
        title={yearReportStrings.materials}
        trailing={
          <TextLink label={screenTitles.expenses} onPress={() => router.navigate('/expenses')} />
        }
      >
        <Card>
          <ValueRow
            label={yearReportStrings.materialPurchases(yearKey)}
            value={formatMoney(report.materialPurchases)}
          />
          <ValueRow
            label={yearReportStrings.stockValueToday}
            value={formatMoney(report.stockValue)}
          />
          <SecondaryText variant="caption">{yearReportStrings.materialsNote}</SecondaryText>
        </Card>
      </Section>
      <MonthsSection months={report.months} />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: radii.summaryCard,
    backgroundColor: colors.primaryContainer,
  },
}));
