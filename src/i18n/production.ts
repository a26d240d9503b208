import { formatCount, formatInteger } from './countFormat';

export const productionStrings = {
  make: 'Make',
  makeProduct: (productName: string): string => `Make ${productName}`,
  capacity: (pieceCount: number | null): string => {
    if (pieceCount === null) return 'Uses no materials';
    return pieceCount === 0
      ? 'Not enough materials for 1'
      : `Enough materials for ${formatInteger(pieceCount)}`;
  },
  pieces: 'Pieces made',
  usage: (required: string, stock: string): string => `Uses ${required} · you have ${stock}`,
  shortage: (quantity: string): string => `${quantity} short`,
  stockChange: (before: number, after: number): string =>
    `${formatInteger(before)} now, ${formatInteger(after)} after`,
  deductionNote: 'These materials come out of your stock, and the finished pieces go in.',
  shortageNote: (materialNames: string[]): string =>
    `${materialNames.length === 1 ? materialNames[0] : formatCount(materialNames.length, 'material')} will be set to 0 and listed on your shopping memo.`,
  confirm: (pieceCount: number): string =>
    pieceCount === 0 ? 'Add to stock' : `Add ${formatInteger(pieceCount)} to stock`,
  recorded: (pieceCount: number, productName: string): string =>
    `Made ${formatInteger(pieceCount)} × ${productName}`,
};
