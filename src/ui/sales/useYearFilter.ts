import { useMemo, useState } from 'react';

import { getSalesInPeriod, listSaleYearKeys } from '@/core/salesHistory';
import type { Sale } from '@/core/schema';
import { commonStrings } from '@/i18n/common';
import type { ChipProps } from '@/ui/components/Chip';

interface YearFilter {
  /** Undefined for all time. */
  yearKey: string | undefined;
  filteredSales: readonly Sale[];
  /** "All time", then each year that has a sale. */
  yearChips: ChipProps[];
}

export function useYearFilter(sales: readonly Sale[]): YearFilter {
  const [chosenYearKey, setChosenYearKey] = useState<string>();
  return useMemo(() => {
    const yearKeys = listSaleYearKeys(sales);
    // The chosen year stops filtering once it has no sale.
    const yearKey = yearKeys.find((key) => key === chosenYearKey);
    const yearChips = [undefined, ...yearKeys].map((key) => ({
      label: key ?? commonStrings.allTime,
      isSelected: key === yearKey,
      onPress: () => setChosenYearKey(key),
    }));
    return {
      yearKey,
      filteredSales: yearKey ? getSalesInPeriod(sales, yearKey) : sales,
      yearChips,
    };
  }, [sales, chosenYearKey]);
}
