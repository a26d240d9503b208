import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { useAppData } from '@/hooks/useAppData';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { exportStrings } from '@/i18n/exports';
import { useAdapters } from '@/providers/StoreProvider';
import { exportSalesCsv } from '@/services/exports/salesCsv';
import { Button } from '@/ui/components/Button';
import { ChipRow } from '@/ui/components/Chip';
import { IconTile } from '@/ui/components/IconTile';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { useYearFilter } from '@/ui/sales/useYearFilter';
import { SheetScreen } from '@/ui/shell/SheetScreen';

import { useFileExport } from './useFileExport';

export function SalesExportScreen(): ReactElement {
  const data = useAppData();
  const adapters = useAdapters();
  const exportFile = useFileExport();
  const closeScreen = useCloseScreen();
  const { yearKey, filteredSales, yearChips } = useYearFilter(data.sales);

  async function exportSales(): Promise<void> {
    closeScreen();
    await exportFile(() => exportSalesCsv(adapters, data, yearKey));
  }

  return (
    <SheetScreen
      title={exportStrings.salesTitle}
      subtitle={exportStrings.salesSubtitle}
      leading={<IconTile icon={Table} size={52} />}
      actions={
        <Button
          label={exportStrings.exportSales(filteredSales.length)}
          isDisabled={filteredSales.length === 0}
          onPress={exportSales}
        />
      }
    >
      <ChipRow chips={yearChips} />
      <SecondaryText>{exportStrings.salesColumns}</SecondaryText>
    </SheetScreen>
  );
}
