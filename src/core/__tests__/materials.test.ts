import {
  buildAppData,
  buildHoopsShop,
  buildMaterial,
  buildMaterialInput,
  buildPhoto,
  TIMESTAMP,
} from '@test/builders';

import { FIELD_BOUNDS } from '../bounds';
import {
  calculateTotalStockValue,
  createMaterial,
  deleteMaterial,
  isLowStock,
  updateMaterial,
} from '../materials';
import { matchAppError } from './matchAppError';

function createWire(fields) {
  return createMaterial(buildAppData(), 'wire', buildMaterialInput(fields), TIMESTAMP);
}

describe('createMaterial', () => {
  it('stores the material with its photos', () => {
    const photo = buildPhoto();

    const data = createWire({ photos: [photo] });

    expect(data.materials).toEqual([buildMaterial({ id: 'wire', photoIds: [photo.id] })]);
    expect(data.photos).toEqual([photo]);
  });

  it('counts the length of a name in code points', () => {
    const name = '🧶'.repeat(80);

    expect(createWire({ name }).materials[0].name).toBe(name);
  });

  it.each([
    ['a blank name', { name: '  ' }],
    ['a name of 81 characters', { name: 'x'.repeat(81) }],
    ['a negative price', { unitPrice: -1 }],
    ['a fraction of a minor unit', { unitPrice: 0.5 }],
    ['a price above the bound', { unitPrice: FIELD_BOUNDS.amount + 1 }],
    ['a base quantity of 0', { priceBaseQuantity: 0 }],
    ['a stock with seven decimals', { stock: 0.0000001 }],
    ['a stock of NaN', { stock: NaN }],
    ['six photos', { photos: Array.from({ length: 6 }, () => buildPhoto()) }],
    ['a photo that a backup could not restore', { photos: [buildPhoto({ width: 0 })] }],
  ])('refuses %s', (_description, fields) => {
    expect(() => createWire(fields)).toThrow(matchAppError('valueOutOfRange'));
  });
});

describe('updateMaterial', () => {
  it('changes only the given fields and updatedAt', () => {
    const data = createWire({ photos: [buildPhoto()] });
    const updatedAt = '2026-12-01T08:00:00.000Z';

    const { materials } = updateMaterial(data, 'wire', { unitPrice: 250 }, updatedAt);

    expect(materials).toEqual([{ ...data.materials[0], unitPrice: 250, updatedAt }]);
  });

  it('adds and drops photos', () => {
    const [removedPhoto, keptPhoto, addedPhoto] = [buildPhoto(), buildPhoto(), buildPhoto()];
    const data = createWire({ photos: [removedPhoto, keptPhoto] });
    const photos = [keptPhoto, addedPhoto];

    expect(updateMaterial(data, 'wire', { photos }, TIMESTAMP).photos).toEqual(photos);
  });

  it('refuses a deleted material', () => {
    expect(() => updateMaterial(buildAppData(), 'wire', { stock: 1 }, TIMESTAMP)).toThrow(
      matchAppError('recordNotFound'),
    );
  });
});

describe('deleteMaterial', () => {
  it('removes the material and its photos', () => {
    expect(deleteMaterial(createWire({ photos: [buildPhoto()] }), 'wire')).toEqual(buildAppData());
  });

  it('refuses a material that a product uses', () => {
    expect(() => deleteMaterial(buildHoopsShop(), 'wire')).toThrow(matchAppError('materialInUse'));
  });
});

describe('isLowStock with a default threshold of 5', () => {
  it.each([
    [{ stock: 5 }, true],
    [{ stock: 5.000001 }, false],
    [{ stock: 400, lowStockThreshold: 500 }, true],
    [{ stock: 1, lowStockThreshold: 0 }, false],
  ])('for %j returns %p', (fields, expected) => {
    expect(isLowStock(buildMaterial(fields), 5)).toBe(expected);
  });
});

describe('calculateTotalStockValue', () => {
  it('sums the rounded value of each material', () => {
    const wax = buildMaterial({ unitPrice: 880, priceBaseQuantity: 1000, stock: 3400 });
    const jars = buildMaterial({ unitPrice: 6000, priceBaseQuantity: 36, stock: 10 });

    expect(calculateTotalStockValue([wax, jars])).toBe(2992 + 1667);
  });
});
