import { formatInteger } from './countFormat';

export const homeStrings = {
  tagline: 'Know what each piece really earns',
  nextStep: 'Your next step',
  steps: [
    { title: 'Add your materials', subtitle: 'What you paid and how much you have' },
    { title: 'Build a product', subtitle: 'Its cost works itself out' },
    { title: 'Tap Sold!', subtitle: 'See your profit month by month' },
  ],
  stepDone: 'Done',
  recordFirstSale: 'Record your first sale',
  importBackup: 'Import a backup',
  privacyNote: 'No account. Everything stays on this phone.',

  profitThisMonth: 'Profit this month',
  lossThisMonth: 'Loss this month',
  lowStock: 'Running low',
  soldThisMonth: (saleCount: number): string =>
    `${saleCount === 0 ? 'None' : formatInteger(saleCount)} sold this month`,
  recentSales: 'Recent sales',
  backupPromptTitle: 'Time for a backup',
  backupPromptMessage: 'Keep a copy off this phone',
};
