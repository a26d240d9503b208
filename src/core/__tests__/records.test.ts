import { pickChangedFields } from '../records';

describe('pickChangedFields', () => {
  it('compares fields by value', () => {
    const initialValues = { name: 'Wax', stock: 5, tags: ['soy'] };
    const editedValues = { name: 'Soy wax', stock: 5, tags: ['soy'] };

    expect(pickChangedFields(initialValues, editedValues)).toStrictEqual({ name: 'Soy wax' });
  });

  it('returns a removed optional field as undefined', () => {
    expect(pickChangedFields({ note: 'Gift' }, {})).toStrictEqual({ note: undefined });
  });
});
