export const privacyStrings = {
  title: 'Your records stay with you',
  storage: {
    title: 'Everything is on this phone',
    body: 'Madeworth has no account, server, ads or analytics. It sends your records and photos nowhere.',
  },
  backups: {
    title: 'No cloud copy',
    body: 'Records and photos are left out of iCloud and Google backups. The ZIP that you export is your only backup, so keep one somewhere safe.',
  },
  photos: {
    title: 'Camera and photos',
    body: 'Madeworth sees only the photos that you take or choose, and saves them without their location.',
  },
  exports: {
    title: 'Exports go where you send them',
    body: 'CSV, PDF and ZIP files are not encrypted. Anyone who has the file can read it.',
  },
  purchase: {
    title: 'The purchase',
    body: 'Your phone’s app store handles the payment. Madeworth only asks it for the price and whether you own the upgrade.',
  },
};
