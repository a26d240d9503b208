import type { Currency } from '@/core/currencies';
import type { AppData } from '@/core/schema';
import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { createNumberFormatter } from '@/i18n/numberFormat';
import { settingsStrings } from '@/i18n/settings';
import { useDialogs } from '@/providers/DialogProvider';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions, useAdapters } from '@/providers/StoreProvider';
import { Card } from '@/ui/components/Card';
import { ThemedText } from '@/ui/components/ThemedText';
import { ValueRow } from '@/ui/components/ValueRow';

const FALLBACK_EXAMPLE = { name: settingsStrings.currencyExample, amount: 1275 };

/** Returns one of the user's own amounts, if there is one above 0. */
function findExampleAmount({ products, materials, sales }: AppData): typeof FALLBACK_EXAMPLE {
  const product = products.find(({ sellingPrice }) => sellingPrice > 0);
  if (product) return { name: product.name, amount: product.sellingPrice };
  const material = materials.find(({ unitPrice }) => unitPrice > 0);
  if (material) return { name: material.name, amount: material.unitPrice };
  const sale = sales.findLast(({ price }) => price > 0);
  return sale ? { name: sale.productNameSnapshot, amount: sale.price } : FALLBACK_EXAMPLE;
}

/** Returns a handler that switches the currency after a warning, then closes the screen. */
export function useCurrencyChange(data: AppData): (currency: Currency) => Promise<void> {
  const { locale } = useAdapters();
  const actions = useActions();
  const dialogs = useDialogs();
  const { formatMoney } = useFormatter();
  const closeScreen = useCloseScreen();

  return useAsyncHandler(async (currency) => {
    if (currency.code === data.settings.currencyCode) return closeScreen();
    const changedSettings = { currencyCode: currency.code, currencyDecimals: currency.decimals };
    const { name, amount } = findExampleAmount(data);
    const isConfirmed = await dialogs.requestConfirmation({
      title: settingsStrings.currencyChangeTitle(currency.name),
      message: settingsStrings.currencyChangeMessage,
      confirmLabel: settingsStrings.switchCurrency,
      details: (
        <Card>
          <ThemedText variant="rowTitle">{name}</ThemedText>
          <ValueRow label={settingsStrings.before} value={formatMoney(amount)} />
          <ValueRow
            label={settingsStrings.after}
            value={createNumberFormatter(locale, changedSettings).formatMoney(amount)}
          />
        </Card>
      ),
    });
    if (!isConfirmed) return;
    await actions.updateSettings(changedSettings);
    closeScreen();
  });
}
