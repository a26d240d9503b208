import type { ReactElement } from 'react';

import type { ProfitStatement } from '@/core/yearReport';
import { saleStrings } from '@/i18n/sales';
import { yearReportStrings } from '@/i18n/yearReport';
import { useFormatter } from '@/providers/FormatterProvider';
import { Card, Divider } from '@/ui/components/Card';
import { ValueRow } from '@/ui/components/ValueRow';
import { getProfitColor } from '@/ui/theme';

export function ProfitStatementCard({ statement }: { statement: ProfitStatement }): ReactElement {
  const { formatMoney, formatSignedMoney } = useFormatter();

  function renderAdjustment(label: string, amount: number): ReactElement {
    return <ValueRow label={label} value={formatSignedMoney(amount)} />;
  }

  function renderTotal(label: string, amount: number): ReactElement {
    return (
      <ValueRow
        variant="total"
        label={label}
        value={formatMoney(amount)}
        valueColor={getProfitColor(amount)}
      />
    );
  }

  return (
    <Card>
      <ValueRow
        variant="total"
        label={yearReportStrings.revenue}
        note={saleStrings.count(statement.saleCount)}
        value={formatMoney(statement.revenue)}
      />
      {renderAdjustment(yearReportStrings.materialsSold, -statement.materialCost)}
      {renderAdjustment(yearReportStrings.otherCosts, -statement.otherCost)}
      {renderAdjustment(yearReportStrings.fees, -statement.feeAmount)}
      {renderAdjustment(yearReportStrings.labor, -statement.laborCost)}
      <Divider />
      {renderTotal(yearReportStrings.salesProfit, statement.profit)}
      {renderAdjustment(yearReportStrings.laborAddedBack, statement.laborCost)}
      {renderAdjustment(yearReportStrings.overhead, -statement.overhead)}
      <Divider />
      {renderTotal(yearReportStrings.profitBeforeOwnPay, statement.profitBeforeOwnPay)}
    </Card>
  );
}
