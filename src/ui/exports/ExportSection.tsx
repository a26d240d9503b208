import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import type { AppData, CollectionName } from '@/core/schema';
import { exportStrings } from '@/i18n/exports';
import { useAdapters } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';
import { exportMaterialsPdf } from '@/services/exports/materialsPdf';
import { exportProductCostsPdf } from '@/services/exports/productCostsPdf';
import { ListCard } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Section } from '@/ui/components/Section';

import { useFileExport } from './useFileExport';

export function ExportSection({ data }: { data: AppData }): ReactElement {
  const adapters = useAdapters();
  const showToast = useShowToast();
  const exportFile = useFileExport();

  function exportUnlessEmpty(collection: CollectionName, startExport: () => void): void {
    if (data[collection].length > 0) startExport();
    else showToast({ tone: 'warning', text: exportStrings.nothingToExport(collection) });
  }

  return (
    <Section title={exportStrings.section}>
      <ListCard>
        <MenuItem
          icon={Table}
          title={exportStrings.sales}
          value="CSV"
          onPress={() =>
            exportUnlessEmpty('sales', () => router.navigate('/settings/export-sales'))
          }
        />
        <MenuItem
          icon={FileText}
          title={exportStrings.materials}
          value="PDF"
          onPress={() =>
            exportUnlessEmpty('materials', () =>
              exportFile(() => exportMaterialsPdf(adapters, data)),
            )
          }
        />
        <MenuItem
          icon={FileText}
          title={exportStrings.productCosts}
          value="PDF"
          onPress={() =>
            exportUnlessEmpty('products', () =>
              exportFile(() => exportProductCostsPdf(adapters, data)),
            )
          }
        />
      </ListCard>
    </Section>
  );
}
