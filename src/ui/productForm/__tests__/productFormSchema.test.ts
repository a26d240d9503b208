import { buildProductInput } from '@test/builders';
import { germanEuroFormatter, getMessagesByPath } from '@test/support/formSchemas';

import { buildProductFormValues, createProductFormSchema } from '../productFormSchema';

describe('createProductFormSchema', () => {
  const schema = createProductFormSchema(germanEuroFormatter);
  const input = buildProductInput({
    materialLines: [{ materialId: 'wire', quantity: 1.125 }],
    productionMinutes: 1500,
    otherCosts: [{ label: 'Box', amount: 150 }],
  });
  const validValues = buildProductFormValues(input, germanEuroFormatter);

  it('reads back the prefilled values', () => {
    expect(schema.parse(validValues)).toEqual(input);
  });

  it('drops a blank cost line', () => {
    const values = { ...validValues, otherCosts: [{ label: ' ', amount: '' }] };

    expect(schema.parse(values).otherCosts).toEqual([]);
  });

  it('requires a label for a cost line with an amount', () => {
    const values = { ...validValues, otherCosts: [{ label: '', amount: '1' }] };

    expect(getMessagesByPath(schema, values)).toEqual({ 'otherCosts.0.label': 'Enter a name' });
  });
});
