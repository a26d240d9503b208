import { Fragment, type ReactElement } from 'react';

import { listStatementLines, type ProfitStatement } from '@/core/yearReport';
import { saleStrings } from '@/i18n/sales';
import { yearReportStrings } from '@/i18n/yearReport';
import { useFormatter } from '@/providers/FormatterProvider';
import { Card, Divider } from '@/ui/components/Card';
import { ValueRow } from '@/ui/components/ValueRow';
import { getProfitColor } from '@/ui/theme';

export function ProfitStatementCard({ statement }: { statement: ProfitStatement }): ReactElement {
  const { formatMoney, formatSignedMoney } = useFormatter();

  return (
    <Card>
      {listStatementLines(statement).map(({ name, kind, amount }) => (
        <Fragment key={name}>
          {kind === 'total' && <Divider />}
          <ValueRow
            variant={kind === 'item' ? 'regular' : 'total'}
            label={yearReportStrings[name]}
            note={name === 'revenue' ? saleStrings.count(statement.saleCount) : undefined}
            value={kind === 'item' ? formatSignedMoney(amount) : formatMoney(amount)}
            valueColor={kind === 'total' ? getProfitColor(amount) : undefined}
          />
        </Fragment>
      ))}
    </Card>
  );
}
