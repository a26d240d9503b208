import { formatCount, formatInteger } from './countFormat';

export const saleStrings = {
  recordTitle: 'Record sale',
  priceEach: 'Price each',
  price: 'Price',
  pieces: 'Pieces',
  orderTotal: (total: string): string => `Total ${total}`,
  applyProductPrice: (price: string): string => `Use product price ${price}`,
  platform: 'Platform',
  platformPlaceholder: 'Where it sold',
  defaultPlatforms: ['Market', 'Etsy', 'Instagram', 'Shop'],
  noPlatform: 'No platform',
  orderFee: 'Fee for the order',
  fee: 'Fee',
  addFee: 'Add a fee',
  applyProposedFee: (fee: string): string => `Use calculated fee ${fee}`,
  date: 'Date',
  note: 'Note',
  yourProfit: 'Your profit',
  yourLoss: 'Your loss',
  afterCost: (cost: string): string => `After ${cost} cost`,
  afterCostAndFee: (cost: string, fee: string): string => `After ${cost} cost and ${fee} fee`,
  confirm: 'Confirm sale',
  recorded: (pieceCount: number, productName: string): string =>
    pieceCount === 1 ? `Sold ${productName}` : `Sold ${formatInteger(pieceCount)} × ${productName}`,
  recordedWithoutStock: (previousStock: number): string =>
    previousStock === 0
      ? 'Sale recorded. You had none in stock, so stock stays at 0.'
      : `Sale recorded. You had only ${formatInteger(previousStock)} in stock, so stock is now 0.`,

  pickerEmptyTitle: 'Nothing to sell yet',
  pickerEmptyMessage: 'Build a product first. After that, a sale takes three taps.',

  costSnapshotNote: 'This sale keeps the cost that the piece had when you recorded it.',
  delete: 'Delete sale',
  deleteTitle: 'Delete this sale?',
  deleteMessage: (returnsPiece: boolean): string =>
    returnsPiece
      ? 'It leaves your totals, and the piece goes back into stock.'
      : 'It leaves your totals. Stock does not change.',
  deleted: 'Sale deleted',

  deletedProduct: 'Deleted product',
  count: (saleCount: number): string => formatCount(saleCount, 'sale'),
  emptyTitle: 'No sales yet',
  emptyMessage: 'Each sale that you record appears here with its profit.',
  recordFirst: 'Record a sale',
};
