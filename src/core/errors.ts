export type AppErrorCode =
  | 'recordNotFound'
  | 'valueOutOfRange'
  | 'materialInUse'
  | 'freeLimitReached'
  | 'storageWriteFailed'
  | 'storageNotLoaded'
  | 'storedDataCorrupt'
  | 'storedDataTooNew'
  | 'photoImportFailed'
  | 'insufficientStorage'
  | 'exportFailed'
  | 'backupUnreadable'
  | 'backupNotZip'
  | 'backupUnrecognized'
  | 'backupCorrupt'
  | 'backupTooNew'
  | 'backupTooLarge';

/** An expected failure. `message` is for programmers; `code` selects the text that users see. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
