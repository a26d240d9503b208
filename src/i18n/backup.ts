import { formatCount } from './countFormat';

export const backupStrings = {
  section: 'Backup',
  exportBackup: 'Export backup',
  importBackup: 'Import backup',
  lastSaved: (date: string): string => `Last saved: ${date}`,
  neverSaved: 'No backup saved yet',
  explanation:
    'Your records exist only on this phone. A backup is one ZIP file with all of them, to keep somewhere safe or to move to a new phone.',
  contents: 'In this backup',
  collections: {
    materials: 'Materials',
    products: 'Products',
    sales: 'Sales',
    photos: 'Photos',
    expenses: 'Expenses',
  },
  emptyTitle: 'Nothing to back up yet',
  emptyMessage: 'Once you have records, you can save them all in one file here.',
  creating: 'Creating backup',
  tooLargeTitle: 'Too many photos for one backup',
  tooLargeMessage:
    'With its photos this backup would be too large to import. You can back up all your records without them.',
  withoutPhotos: 'Back up without photos',
  missingPhotosTitle: 'Some photos were left out',
  missingPhotosMessage: (photoCount: number): string =>
    `${formatCount(photoCount, 'photo')} could not be found on this phone. Everything else is in the backup.`,
  confirmSavedTitle: 'Did you save the backup?',
  confirmSavedMessage: 'Madeworth cannot see what happened after you shared it.',
  confirmSaved: 'Yes, it is saved',
  notSaved: 'Not yet',
  saved: 'Backup saved',

  checking: 'Checking backup',
  importing: 'Importing backup',
  replaceTitle: 'Replace all data?',
  replaceMessage: (date: string): string =>
    `This backup is from ${date}. Importing it replaces everything in Madeworth on this phone.`,
  backupColumn: 'Backup',
  phoneColumn: 'This phone',
  unknownCount: 'Unknown',
  replace: 'Replace all data',
  imported: 'Backup imported',
};
