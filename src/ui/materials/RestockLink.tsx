import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Material } from '@/core/schema';
import { shoppingStrings } from '@/i18n/shopping';
import { useFormatter } from '@/providers/FormatterProvider';
import { TextLink } from '@/ui/components/TextLink';

import { buildMaterialFormValues, type MaterialFormApi } from './materialFormSchema';

const RESTOCKED_FIELD_NAMES = ['price', 'priceBaseQuantity', 'stock'] as const;

interface RestockLinkProps {
  form: MaterialFormApi;
  material: Material;
}

/**
 * Opens the Restock sheet over the form and copies its result, or its Undo, into the fields.
 * Hidden while those fields or the unit have edits, which a restock would not take into account.
 */
export function RestockLink({ form, material }: RestockLinkProps): ReactElement | null {
  const formatter = useFormatter();
  const { control, resetField } = form;
  const { dirtyFields } = useFormState({ control });

  useEffect(() => {
    const savedValues = buildMaterialFormValues({ ...material, photos: [] }, formatter);
    for (const name of RESTOCKED_FIELD_NAMES) resetField(name, { defaultValue: savedValues[name] });
  }, [resetField, material, formatter]);

  function openRestockSheet(): void {
    Keyboard.dismiss();
    router.navigate(`/material/${material.id}/restock`);
  }

  if (dirtyFields.unitLabel || RESTOCKED_FIELD_NAMES.some((name) => dirtyFields[name])) return null;
  return <TextLink label={shoppingStrings.restockMaterial} onPress={openRestockSheet} />;
}
