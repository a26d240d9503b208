import { buildMaterialInput } from '@test/builders';
import { dollarFormatter, germanEuroFormatter, getMessagesByPath } from '@test/support/formSchemas';

import { buildMaterialFormValues, createMaterialFormSchema } from '../materialFormSchema';

describe('createMaterialFormSchema', () => {
  const schema = createMaterialFormSchema(dollarFormatter);
  const validValues = buildMaterialFormValues(buildMaterialInput(), dollarFormatter);

  it('reads back the values prefilled on a German phone', () => {
    const input = buildMaterialInput({
      unitPrice: 123_456,
      priceBaseQuantity: 1000,
      stock: 1.125,
      lowStockThreshold: 0,
    });
    const values = buildMaterialFormValues(input, germanEuroFormatter);

    expect(createMaterialFormSchema(germanEuroFormatter).parse(values)).toEqual(input);
  });

  it('stores 0.004 per 1 as 0.04 per 10', () => {
    expect(schema.parse({ ...validValues, price: '0.004' })).toMatchObject({
      unitPrice: 4,
      priceBaseQuantity: 10,
    });
  });

  it('adds the typed tags to the chips without repeating one', () => {
    const { tags } = schema.parse({ ...validValues, tags: ['Metal'], tagText: 'metal, silver' });

    expect(tags).toEqual(['Metal', 'silver']);
  });

  it.each([
    ['priceBaseQuantity', 'Enter more than 0', '0'],
    ['tagText', 'Use 40 characters or fewer', 'x'.repeat(41)],
  ])('reports on %s "%s"', (fieldName, expectedMessage, text) => {
    expect(getMessagesByPath(schema, { ...validValues, [fieldName]: text })).toEqual({
      [fieldName]: expectedMessage,
    });
  });
});
