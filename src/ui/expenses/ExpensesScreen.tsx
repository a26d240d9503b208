import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Spool from 'lucide-react-native/icons/spool';
import Store from 'lucide-react-native/icons/store';
import { useMemo, type ReactElement } from 'react';

import { getMonthKey } from '@/core/dates';
import { getExpensesInPeriod } from '@/core/expenses';
import { sumAmounts } from '@/core/money';
import type { Expense } from '@/core/schema';
import { compareKeys } from '@/core/text';
import { useAppData } from '@/hooks/useAppData';
import { formatMonthAndYear, formatRelativeDate } from '@/i18n/dateFormat';
import { expenseStrings } from '@/i18n/expenses';
import { useFormatter } from '@/providers/FormatterProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconTile, type IconTileProps } from '@/ui/components/IconTile';
import { ListItem } from '@/ui/components/ListItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { SectionHeader } from '@/ui/components/Section';
import { ThemedText } from '@/ui/components/ThemedText';
import { VirtualList } from '@/ui/components/VirtualList';
import { ScreenContainer } from '@/ui/shell/ScreenContainer';

const CATEGORY_ICONS: Record<Expense['category'], IconTileProps> = {
  overhead: { icon: Store, tone: 'warning' },
  materials: { icon: Spool, tone: 'neutral' },
};

function ExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const amountText = useFormatter().formatMoney(expense.amount);
  const dateText = formatRelativeDate(expense.paidAt, useTodayKey());
  return (
    <ListItem
      leading={<IconTile size={44} {...CATEGORY_ICONS[expense.category]} />}
      title={expense.label}
      subtitle={`${dateText} · ${expenseStrings.shortCategories[expense.category]}`}
      trailing={
        <ThemedText variant="rowTitle" isTabular>
          {amountText}
        </ThemedText>
      }
      trailingAmount={amountText}
      accessibilityDetails={[amountText]}
      onPress={() => router.navigate(`/expense/${expense.id}/edit`)}
    />
  );
}

export function ExpensesScreen(): ReactElement {
  const { expenses } = useAppData();
  const { formatMoney } = useFormatter();
  const latestFirstExpenses = useMemo(
    () => [...expenses].sort((left, right) => compareKeys(left.paidAt, right.paidAt)).reverse(),
    [expenses],
  );

  function renderMonthHeader(monthKey: string): ReactElement {
    const total = sumAmounts(getExpensesInPeriod(expenses, monthKey).map(({ amount }) => amount));
    return (
      <SectionHeader
        title={formatMonthAndYear(monthKey)}
        trailing={<SecondaryText>{formatMoney(total)}</SecondaryText>}
      />
    );
  }

  return (
    <ScreenContainer
      actions={
        <Button
          icon={Plus}
          label={expenseStrings.add}
          onPress={() => router.navigate('/expense/new')}
        />
      }
    >
      <VirtualList
        items={latestFirstExpenses}
        getKey={(expense) => expense.id}
        renderRow={(expense) => <ExpenseRow expense={expense} />}
        grouping={{
          getGroupKey: (expense) => getMonthKey(expense.paidAt),
          renderHeader: renderMonthHeader,
        }}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={expenseStrings.emptyTitle}
            message={expenseStrings.emptyMessage}
          />
        }
      />
    </ScreenContainer>
  );
}
