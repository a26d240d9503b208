import { commonStrings } from './common';
import { formatCount, formatInteger } from './countFormat';

export const materialStrings = {
  title: 'Materials',
  add: 'Add material',
  addFirst: 'Add your first material',
  search: 'Search by name or tag',
  allTags: 'All',
  lowStock: 'Low stock',
  stockLevel: (quantity: string): string => `${quantity} in stock`,
  stockLeft: (quantity: string): string => `${quantity} left`,
  noneLeft: 'None left',
  emptyTitle: 'No materials yet',
  emptyMessage: 'Add what you make things from, with what you paid and how much you have.',

  name: 'Name',
  namePlaceholder: 'Wire, wax, linen…',
  price: 'Price',
  per: 'Per',
  unit: 'Unit',
  unitPlaceholder: 'g, m, pcs',
  defaultUnits: ['pcs', 'g', 'ml', 'm', 'cm', 'oz', 'yd', 'kg'],
  unitSuggestion: (unitLabel: string): string => `Use unit ${unitLabel}`,
  priceHint: 'For a pack, enter its price and its size under Per.',
  unitPrice: (unitCost: string, unitLabel: string): string =>
    `Unit price: ${unitCost} ${commonStrings.perUnit(unitLabel)}`,
  unitChangeWarning:
    'Changing the unit converts nothing. Check the stock, and the quantity in each product.',
  stock: 'In stock',
  lowAt: 'Low at',
  defaultLevel: (threshold: string): string => `${threshold} (default)`,
  tags: 'Tags',
  tagPlaceholder: 'Add a tag',
  addTag: (tag: string): string => `Add tag ${tag}`,
  removeTag: (tag: string): string => `Remove tag ${tag}`,
  tooManyTags: (maxCount: number): string => `Use ${maxCount} tags or fewer`,

  impactTitle: (productCount: number): string =>
    `This price changes ${formatCount(productCount, 'product')}`,
  costChange: (before: string, after: string): string => `Cost ${before} to ${after}`,
  marginChange: (before: string, after: string): string => `Margin ${before} to ${after}`,
  nowALoss: 'Now a loss',
  more: (count: number): string => `And ${formatInteger(count)} more`,

  delete: 'Delete material',
  deleteMessage: 'Its stock and photos are deleted too. Past sales keep their costs.',
  deleted: 'Material deleted',
  inUseTitle: 'This material is in use',
  inUseMessage: (productCount: number): string =>
    `To delete it, first remove it from ${productCount === 1 ? 'this product' : 'these products'}:`,

  alreadyAdded: 'Added',
  create: 'New material',
  createNamed: (name: string): string => `New material “${name}”`,
  pickerEmptyTitle: 'No materials to choose',
  pickerEmptyMessage: 'Add a new one now. Your product stays as you left it.',
};
