import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { expenseStrings } from '@/i18n/expenses';
import { ListCard } from '@/ui/components/Card';
import { FieldContainer, FieldRow } from '@/ui/components/FieldContainer';
import { ListItem } from '@/ui/components/ListItem';
import { FormDateField } from '@/ui/forms/FormDateField';
import { FormMoneyField, FormTextField } from '@/ui/forms/FormFields';

import type { ExpenseFormApi } from './expenseFormSchema';

const CATEGORIES = ['overhead', 'materials'] as const;

export function ExpenseFields({ form: { control } }: { form: ExpenseFormApi }): ReactElement {
  const { field: categoryField } = useController({ control, name: 'category' });
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={expenseStrings.label}
        placeholder={expenseStrings.labelPlaceholder}
      />
      <FieldRow>
        <FormMoneyField
          control={control}
          name="amount"
          label={expenseStrings.amount}
          returnKeyType="done"
        />
        <FormDateField control={control} name="paidAt" label={expenseStrings.date} />
      </FieldRow>
      <FieldContainer label={expenseStrings.category}>
        <View role="radiogroup" aria-label={expenseStrings.category}>
          <ListCard>
            {CATEGORIES.map((category) => (
              <ListItem
                key={category}
                role="radio"
                isChecked={category === categoryField.value}
                onPress={() => categoryField.onChange(category)}
                {...expenseStrings.categories[category]}
              />
            ))}
          </ListCard>
        </View>
      </FieldContainer>
    </>
  );
}
