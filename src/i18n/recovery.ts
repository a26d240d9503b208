export const recoveryStrings = {
  title: 'Your records did not open',
  readFailure: 'Madeworth could not read its storage. Nothing was changed or deleted.',
  stillFailing: 'Your records still do not open.',
  shareStoredText: 'Share the stored text',
  startFresh: 'Start fresh',
  startFreshTitle: 'Delete the records and start fresh?',
  startFreshMessage:
    'The records that did not open are deleted for good. Share the stored text first if you may want them repaired.',
  startFreshConfirm: 'Delete and start fresh',
  startedFresh: 'Started fresh',
  crashTitle: 'Something went wrong',
  crashMessage: 'Madeworth could not show this screen. Everything that you saved is safe.',
};
