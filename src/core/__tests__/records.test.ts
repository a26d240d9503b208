import { pickChangedFields } from '../records';

describe('pickChangedFields', () => {
  it('compares fields by value', () => {
    const initialValues = { name: 'Wax', stock: 5, tags: ['soy'] };
    const editedValues = { name: 'Soy wax', stock: 5, tags: ['soy'] };

    expect(pickChangedFields(initialValues, editedValues)).toStrictEqual({ name: 'Soy wax' });
  });

  it('returns a cleared optional field as undefined', () => {
    expect(pickChangedFields({ note: 'Gift' }, { note: undefined })).toStrictEqual({
      note: undefined,
    });
  });

  it('ignores the fields of the record that the form does not edit', () => {
    expect(pickChangedFields({ id: 'wax', stock: 5 }, { stock: 4 })).toStrictEqual({ stock: 4 });
  });
});
