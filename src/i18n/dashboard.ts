import { formatInteger } from './countFormat';

export const dashboardStrings = {
  chartTitle: 'Profit, last 12 months',
  years: 'Year reports',
  topProducts: 'Top products',
  platforms: 'By platform',
  soldCount: (saleCount: number): string => `${formatInteger(saleCount)} sold`,
  deletedProduct: (name: string): string => `${name} (deleted)`,
  records: 'Records',
  allSales: 'All sales',
  emptyMessage: 'After your first sale, see your profit by month, product and platform here.',
};
