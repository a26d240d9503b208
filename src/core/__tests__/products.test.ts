import {
  buildHoopsShop,
  buildPhoto,
  buildProductInput,
  buildSale,
  TIMESTAMP,
} from '@test/builders';

import { createProduct, deleteProduct, duplicateProduct, updateProduct } from '../products';
import { getRecord } from '../records';
import { matchAppError } from './matchAppError';

const PHOTO = buildPhoto();
const WIRE_LINE = { materialId: 'wire', quantity: 1 };

function buildShopWithPhoto() {
  return buildHoopsShop({ product: { photoId: PHOTO.id }, photos: [PHOTO] });
}

function createRing(fields) {
  return createProduct(buildHoopsShop(), 'ring', buildProductInput(fields), TIMESTAMP);
}

describe('createProduct', () => {
  it.each([
    ['a line with quantity 0', { materialLines: [{ ...WIRE_LINE, quantity: 0 }] }],
    ['two lines of one material', { materialLines: [WIRE_LINE, WIRE_LINE] }],
    ['100,001 minutes', { productionMinutes: 100_001 }],
    ['half a finished piece', { finishedStock: 0.5 }],
    ['a negative other cost', { otherCosts: [{ label: 'Box', amount: -1 }] }],
  ])('refuses %s', (_description, fields) => {
    expect(() => createRing(fields)).toThrow(matchAppError('valueOutOfRange'));
  });

  it('refuses a line whose material was deleted', () => {
    expect(() => createRing({ materialLines: [{ materialId: 'gold', quantity: 1 }] })).toThrow(
      matchAppError('recordNotFound'),
    );
  });
});

describe('updateProduct', () => {
  it('changes only the given fields', () => {
    const data = buildShopWithPhoto();

    const updatedData = updateProduct(data, 'hoops', { sellingPrice: 4500 }, TIMESTAMP);

    expect(updatedData.products).toEqual([{ ...data.products[0], sellingPrice: 4500 }]);
  });

  it('removes the photo when photos is empty', () => {
    const data = updateProduct(buildShopWithPhoto(), 'hoops', { photos: [] }, TIMESTAMP);

    expect(data).toEqual(buildHoopsShop());
  });
});

describe('duplicateProduct', () => {
  it('copies the costs and the photo, with no finished stock', () => {
    const timestamp = '2026-12-01T08:00:00.000Z';

    const { products } = duplicateProduct(buildShopWithPhoto(), 'hoops', 'copy', timestamp);

    expect(getRecord(products, 'copy')).toEqual({
      ...getRecord(products, 'hoops'),
      id: 'copy',
      name: 'Silver hoops (copy)',
      finishedStock: 0,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  });

  it.each(['x', '🧶'])('shortens a name of 80 times %s to fit the suffix', (character) => {
    const data = buildHoopsShop({ product: { name: character.repeat(80) } });

    const { products } = duplicateProduct(data, 'hoops', 'copy', TIMESTAMP);

    expect(getRecord(products, 'copy').name).toBe(`${character.repeat(73)} (copy)`);
  });
});

describe('deleteProduct', () => {
  it('keeps the sales of the product', () => {
    const sales = [buildSale({ productId: 'hoops' })];

    const data = deleteProduct(buildHoopsShop({ sales }), 'hoops');

    expect(data).toMatchObject({ products: [], sales });
  });

  it('drops the photo of the product', () => {
    expect(deleteProduct(buildShopWithPhoto(), 'hoops').photos).toEqual([]);
  });

  it.each(['hoops', 'copy'])('keeps a shared photo when %s is deleted', (productId) => {
    const data = duplicateProduct(buildShopWithPhoto(), 'hoops', 'copy', TIMESTAMP);

    expect(deleteProduct(data, productId).photos).toEqual([PHOTO]);
  });
});
