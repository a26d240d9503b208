import { formatCount } from './countFormat';

export const settingsStrings = {
  costing: 'Costing',
  numericSettings: {
    defaultHourlyRate: {
      title: 'Default hourly rate',
      label: 'Hourly rate',
      hint: 'What you pay yourself for an hour. New products start with it; existing ones keep their own.',
    },
    priceMultiplier: {
      title: 'Price multiplier',
      label: 'Multiplier',
      hint: 'A product’s suggested price is its cost times this number, from 1 to 20.',
    },
    lowStockThreshold: {
      title: 'Low-stock level',
      label: 'Low at',
      hint: 'Materials at or below this go on your shopping memo, unless they have a level of their own.',
    },
  },
  feeSummary: (platforms: string[]): string =>
    platforms.length > 1 ? formatCount(platforms.length, 'platform') : (platforms[0] ?? 'None'),

  currencySearch: 'Search by name or code',
  currencyChangeTitle: (currencyName: string): string => `Switch to ${currencyName}?`,
  currencyChangeMessage:
    'Amounts are not converted. Only the symbol and the decimal places change, and switching back restores them.',
  currencyExample: 'For example',
  before: 'Now',
  after: 'After',
  switchCurrency: 'Switch currency',

  yourData: 'Your data',
  version: (appVersion: string): string => `Madeworth version ${appVersion}`,
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'Every material, product, sale, expense, photo and setting on this phone is deleted. Only a backup can bring them back. Your purchase stays.',
  deleteAllConfirm: 'Delete everything',
  deletedAll: 'All data deleted',
};
