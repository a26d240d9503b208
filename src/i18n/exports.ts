import { formatCount } from './countFormat';

export const exportStrings = {
  section: 'Export',
  sales: 'Sales',
  materials: 'Materials',
  productCosts: 'Product costs',
  nothingToExport: (collectionName: string): string =>
    `Nothing to export. You have no ${collectionName} yet.`,
  creating: 'Creating file',
  readyTitle: 'Your file is ready',
  share: 'Share',
  saveToDirectory: 'Save to folder',
  saved: 'File saved',

  salesTitle: 'Export sales',
  salesSubtitle: 'A CSV file for any spreadsheet',
  salesColumns:
    'One row per piece: date, product, platform, price, cost, profit and note. Cost includes the platform fee, so price minus cost is the profit.',
  exportSales: (saleCount: number): string => `Export ${formatCount(saleCount, 'sale')}`,
};
