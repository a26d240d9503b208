import { AppError, type AppErrorCode } from '@/core/errors';

const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  recordNotFound: 'That record no longer exists. Nothing was changed.',
  valueOutOfRange: 'That would go past the largest value Madeworth can store. Nothing was changed.',
  materialInUse: 'A product still uses this material. Remove it from the product first.',
  freeLimitReached: 'You have reached the free plan’s limit. Upgrade in Settings to add more.',
  storageWriteFailed: 'Could not save. Free up some storage and try again. Nothing was changed.',
  storageNotLoaded: 'Your records are not open yet. Nothing was changed.',
  storedDataCorrupt: 'Part of the records on this phone is damaged. Nothing was changed.',
  storedDataTooNew:
    'These records were saved by a newer Madeworth. Update the app to open them. Nothing was changed.',
  photoImportFailed: 'Could not add that photo. Try another, or free up some storage.',
  insufficientStorage:
    'There is not enough storage on this phone. Free up some space and try again. Nothing was changed.',
  exportFailed:
    'Could not create the file. Check that this phone has free storage and try again. Your records are safe.',
  backupUnreadable:
    'Could not open that file. Copy it to this phone and try again. Nothing was changed.',
  backupNotZip:
    'That file is not a ZIP. Choose the backup that Madeworth exported. Nothing was changed.',
  backupUnrecognized:
    'That ZIP is not a Madeworth backup. Choose the backup that Madeworth exported. Nothing was changed.',
  backupCorrupt:
    'This backup is damaged. Try another copy of it, or an older backup. Nothing was changed.',
  backupTooNew:
    'This backup comes from a newer Madeworth. Update the app and try again. Nothing was changed.',
  backupTooLarge: 'That file is too large to be a Madeworth backup. Nothing was changed.',
};

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** Returns the text that users see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? ERROR_MESSAGES[error.code] : UNEXPECTED_ERROR_MESSAGE;
}
