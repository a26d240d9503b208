export const feeStrings = {
  add: 'Add platform',
  emptyTitle: 'See your profit after fees',
  emptyMessage: 'Enter what a platform charges, and each sale there subtracts it for you.',
  explanation:
    'Rates change and differ by country, so copy yours from the platform’s fee page. Changing one never changes past sales.',
  ruleSummary: (percent: string, fixedAmount: string): string =>
    `${percent}% + ${fixedAmount} per order`,
  platformPlaceholder: 'Etsy, card reader…',
  percent: 'Percent of order',
  fixedAmount: 'Fixed per order',
  duplicatePlatform: 'This platform already has a fee',
  exampleOrder: 'Example order',
  exampleFee: 'Fee',
  exampleNet: 'You receive',
  delete: 'Delete fee',
  deleteTitle: (platform: string): string => `Delete the fee for ${platform}?`,
  deleteMessage: 'New sales there will have no fee. Past sales keep theirs.',
  deleted: 'Fee deleted',
};
