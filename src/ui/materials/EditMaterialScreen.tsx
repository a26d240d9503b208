import type { ReactElement } from 'react';

import type { MaterialInput } from '@/core/materials';
import { pickChangedFields } from '@/core/records';
import type { Material } from '@/core/schema';
import { commonStrings } from '@/i18n/common';
import { materialStrings } from '@/i18n/materials';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { selectPhotosById } from '@/store/selectors';
import { Button } from '@/ui/components/Button';
import { useModalForm } from '@/ui/forms/useModalForm';
import { FormScreen } from '@/ui/shell/FormScreen';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';

import { MaterialFields } from './MaterialFields';
import { buildMaterialFormValues, createMaterialFormSchema } from './materialFormSchema';
import { useMaterialDeletion } from './useMaterialDeletion';

export function EditMaterialScreen({
  record: material,
  data,
}: RecordScreenProps<Material>): ReactElement {
  const actions = useActions();
  const formatter = useFormatter();
  const photos = material.photoIds.flatMap((photoId) => selectPhotosById(data).get(photoId) ?? []);
  const savedInput: MaterialInput = { ...material, photos };

  const { form, submitForm, closeForm } = useModalForm({
    schema: createMaterialFormSchema(formatter),
    defaultValues: buildMaterialFormValues(savedInput, formatter),
    async save(input) {
      await actions.updateMaterial(material.id, pickChangedFields(savedInput, input));
    },
  });
  const deleteMaterial = useMaterialDeletion(material, closeForm);

  return (
    <FormScreen
      deletion={{ label: materialStrings.delete, onPress: deleteMaterial }}
      actions={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <MaterialFields form={form} material={material} />
    </FormScreen>
  );
}
