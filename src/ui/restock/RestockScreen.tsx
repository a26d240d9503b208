import type { ReactElement } from 'react';

import type { Material } from '@/core/schema';
import { shoppingStrings } from '@/i18n/shopping';
import { useFormatter } from '@/providers/FormatterProvider';
import { Button } from '@/ui/components/Button';
import { useModalForm } from '@/ui/forms/useModalForm';
import { formatStockAndPrice } from '@/ui/materials/stockLabels';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';
import { SheetScreen } from '@/ui/shell/SheetScreen';

import { RestockFields } from './RestockFields';
import { EMPTY_RESTOCK_FORM_VALUES, useRestockFormOptions } from './useRestockFormOptions';

export function RestockScreen({ record: material }: RecordScreenProps<Material>): ReactElement {
  const formatter = useFormatter();
  const { form, submitForm, hasUnsavedChanges } = useModalForm({
    ...useRestockFormOptions(material),
    defaultValues: EMPTY_RESTOCK_FORM_VALUES,
  });

  return (
    <SheetScreen
      title={material.name}
      subtitle={formatStockAndPrice(material, formatter)}
      leading={<RecordThumbnail record={material} />}
      hasUnsavedChanges={hasUnsavedChanges}
      actions={<Button label={shoppingStrings.addToStock} onPress={submitForm} />}
    >
      <RestockFields form={form} material={material} />
    </SheetScreen>
  );
}
