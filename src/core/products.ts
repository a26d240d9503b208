import { FIELD_BOUNDS } from './bounds';
import { AppError } from './errors';
import { assertCanCreateRecord } from './limits';
import { reconcilePhotos } from './photos';
import { getRecord, removeRecord, replaceRecord, validateRecord } from './records';
import { productSchema, type AppData, type Photo, type Product } from './schema';
import { truncateText } from './text';

const COPY_SUFFIX = ' (copy)';

export type ProductInput = Omit<Product, 'id' | 'photoId' | 'createdAt' | 'updatedAt'> & {
  /** Empty, or the product's one photo. */
  photos: Photo[];
};

export function createProduct(
  data: AppData,
  productId: string,
  { photos, ...fields }: ProductInput,
  timestamp: string,
): AppData {
  assertCanCreateRecord(data, 'products');
  const product = validateProduct(data, {
    ...fields,
    id: productId,
    photoId: photos[0]?.id,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return reconcilePhotos({ ...data, products: [...data.products, product] }, photos);
}

export function updateProduct(
  data: AppData,
  productId: string,
  { photos, ...changedFields }: Partial<ProductInput>,
  timestamp: string,
): AppData {
  const currentProduct = getRecord(data.products, productId);
  const product = validateProduct(data, {
    ...currentProduct,
    ...changedFields,
    photoId: photos ? photos[0]?.id : currentProduct.photoId,
    updatedAt: timestamp,
  });
  const nextData = { ...data, products: replaceRecord(data.products, product) };
  return photos ? reconcilePhotos(nextData, photos) : nextData;
}

export function duplicateProduct(
  data: AppData,
  productId: string,
  duplicateId: string,
  timestamp: string,
): AppData {
  const original = getRecord(data.products, productId);
  const baseName = truncateText(original.name, FIELD_BOUNDS.nameLength - COPY_SUFFIX.length);
  const input = {
    ...original,
    name: baseName.trimEnd() + COPY_SUFFIX,
    finishedStock: 0,
    photos: data.photos.filter((photo) => photo.id === original.photoId),
  };
  return createProduct(data, duplicateId, input, timestamp);
}

/** Deletes the product and keeps its sales, which hold a snapshot of its name. */
export function deleteProduct(data: AppData, productId: string): AppData {
  return reconcilePhotos({ ...data, products: removeRecord(data.products, productId) });
}

/** Returns `products` with `stockDelta` added to the finished stock of `product`. */
export function adjustFinishedStock(
  products: readonly Product[],
  product: Product,
  stockDelta: number,
): readonly Product[] {
  if (stockDelta === 0) return products;
  const finishedStock = product.finishedStock + stockDelta;
  return replaceRecord(products, validateRecord(productSchema, { ...product, finishedStock }));
}

export function assertPieceCount(pieceCount: number): void {
  if (Number.isInteger(pieceCount) && pieceCount >= 1 && pieceCount <= FIELD_BOUNDS.pieceCount)
    return;
  throw new AppError(
    'valueOutOfRange',
    `pieceCount ${pieceCount} is not an integer from 1 to ${FIELD_BOUNDS.pieceCount}`,
  );
}

function validateProduct(data: AppData, product: Product): Product {
  for (const line of product.materialLines) getRecord(data.materials, line.materialId);
  return validateRecord(productSchema, product);
}
