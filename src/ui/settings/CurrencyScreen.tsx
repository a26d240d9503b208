import { useMemo, type ReactElement } from 'react';

import { CURRENCIES, type Currency } from '@/core/currencies';
import { buildSearchIndex, type SearchIndex } from '@/core/search';
import { sortByName } from '@/core/text';
import { useAppData } from '@/hooks/useAppData';
import { useListSearch } from '@/hooks/useListSearch';
import { settingsStrings } from '@/i18n/settings';
import { ListItem } from '@/ui/components/ListItem';
import { ThemedText } from '@/ui/components/ThemedText';
import { PickerScreen } from '@/ui/shell/PickerScreen';

import { useCurrencyChange } from './useCurrencyChange';

/** Orders the currencies by name, after the selected one. */
function buildCurrencySearchIndex(selectedCode: string): SearchIndex<Currency> {
  const currencies = sortByName(CURRENCIES).sort(
    (left, right) => Number(right.code === selectedCode) - Number(left.code === selectedCode),
  );
  return buildSearchIndex(currencies, ({ name, code }) => `${name} ${code}`);
}

export function CurrencyScreen(): ReactElement {
  const data = useAppData();
  const selectedCode = data.settings.currencyCode;
  const search = useListSearch(
    useMemo(() => buildCurrencySearchIndex(selectedCode), [selectedCode]),
  );
  const changeCurrency = useCurrencyChange(data);

  return (
    <PickerScreen
      search={search}
      searchLabel={settingsStrings.currencySearch}
      getKey={(currency) => currency.code}
      renderRow={(currency) => (
        <ListItem
          role="radio"
          isChecked={currency.code === selectedCode}
          title={currency.name}
          subtitle={currency.code}
          accessory={
            <ThemedText variant="rowTitle" color="textSecondary">
              {currency.symbol}
            </ThemedText>
          }
          onPress={() => changeCurrency(currency)}
        />
      )}
    />
  );
}
