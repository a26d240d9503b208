import { useState, type ReactElement } from 'react';

import type { ProductInput } from '@/core/products';
import { pickChangedFields } from '@/core/records';
import type { Product } from '@/core/schema';
import { useActions } from '@/providers/StoreProvider';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';

import { ProductForm } from './ProductForm';

export function EditProductScreen({
  record: product,
  data,
}: RecordScreenProps<Product>): ReactElement {
  const actions = useActions();
  // Saving only what differs from this snapshot keeps a stock count that changed meanwhile.
  const [initialInput] = useState<ProductInput>(() => ({
    ...product,
    photos: data.photos.filter((photo) => photo.id === product.photoId),
  }));

  return (
    <ProductForm
      initialInput={initialInput}
      saveProduct={async (input) => {
        await actions.updateProduct(product.id, pickChangedFields(initialInput, input));
      }}
    />
  );
}
