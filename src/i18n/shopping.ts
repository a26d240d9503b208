import { commonStrings } from './common';
import { formatCount } from './countFormat';

export const shoppingStrings = {
  title: 'Shopping Memo',
  summary: (materialCount: number): string =>
    `${formatCount(materialCount, 'material')} to restock`,
  share: 'Share the list',
  emptyTitle: 'Nothing to restock',
  emptyMessage: 'A material appears here by itself when its stock runs low.',
  viewMaterials: 'View materials',

  restock: 'Restock',
  restockMaterial: 'Restock this material',
  paid: 'Paid (optional)',
  add: 'Add',
  addToStock: 'Add to stock',
  paidHint: 'What you paid sets the new price and is kept as an expense.',
  stockBecomes: (stock: string): string => `Stock becomes ${stock}.`,
  priceBecomes: (unitCost: string, unitLabel: string): string =>
    `Price becomes ${unitCost} ${commonStrings.perUnit(unitLabel)}.`,
  restocked: (quantity: string, materialName: string): string =>
    `Added ${quantity} of ${materialName}`,
};
