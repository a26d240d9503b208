import type { ReactElement } from 'react';

import { commonStrings } from '@/i18n/common';
import { useFormatter } from '@/providers/FormatterProvider';
import { useMaterialRequest } from '@/providers/MaterialRequestProvider';
import { useActions } from '@/providers/StoreProvider';
import { Button } from '@/ui/components/Button';
import { useModalForm } from '@/ui/forms/useModalForm';
import { FormScreen } from '@/ui/shell/FormScreen';

import { MaterialFields } from './MaterialFields';
import { createMaterialFormSchema, EMPTY_MATERIAL_FORM_VALUES } from './materialFormSchema';

interface NewMaterialScreenProps {
  initialName: string;
  /** Adds the saved material to the product form that opened the picker. */
  isFromPicker: boolean;
}

export function NewMaterialScreen({
  initialName,
  isFromPicker,
}: NewMaterialScreenProps): ReactElement {
  const actions = useActions();
  const [materialRequest] = useMaterialRequest();
  const { form, submitForm } = useModalForm({
    schema: createMaterialFormSchema(useFormatter()),
    defaultValues: { ...EMPTY_MATERIAL_FORM_VALUES, name: initialName },
    async save(input) {
      const materialId = await actions.createMaterial(input);
      if (!isFromPicker) return { tone: 'success', text: commonStrings.added(input.name) };
      materialRequest?.onSelect(materialId);
    },
  });

  return (
    <FormScreen actions={<Button label={commonStrings.save} onPress={submitForm} />}>
      <MaterialFields form={form} />
    </FormScreen>
  );
}
