import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FIELD_BOUNDS } from '@/core/bounds';
import type { Material } from '@/core/schema';
import { useAppData } from '@/hooks/useAppData';
import { materialStrings } from '@/i18n/materials';
import { selectTags, selectUnitLabels } from '@/store/selectors';
import { FormTextField } from '@/ui/forms/FormFields';
import { PhotoListField } from '@/ui/photos/PhotoListField';

import type { MaterialFormApi } from './materialFormSchema';
import { MaterialPriceFields } from './MaterialPriceFields';
import { MaterialStockFields } from './MaterialStockFields';
import { PriceImpactSection } from './PriceImpactSection';
import { RestockLink } from './RestockLink';
import { TagsField } from './TagsField';

interface MaterialFieldsProps {
  form: MaterialFormApi;
  /** The saved record, or undefined for a new material. */
  material?: Material;
}

export function MaterialFields({ form, material }: MaterialFieldsProps): ReactElement {
  const data = useAppData();
  return (
    <>
      <Controller
        control={form.control}
        name="photos"
        render={({ field }) => (
          <PhotoListField
            photos={field.value}
            onChange={field.onChange}
            maxCount={FIELD_BOUNDS.materialPhotoCount}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={materialStrings.name}
        placeholder={materialStrings.namePlaceholder}
      />
      <MaterialPriceFields form={form} usedUnitLabels={selectUnitLabels(data)} />
      <MaterialStockFields form={form} defaultThreshold={data.settings.lowStockThreshold} />
      {material && <RestockLink form={form} material={material} />}
      <TagsField form={form} usedTags={selectTags(data)} />
      {material && <PriceImpactSection form={form} material={material} data={data} />}
    </>
  );
}
