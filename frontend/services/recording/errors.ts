type RecorderErrorCode = 'permissionMissing' | 'trackingRefused' | 'storageFailed' | 'invalidState';

export const STORAGE_ERROR_MESSAGE =
  'Your phone can’t store this run just now. Free up some space. Everything stored so far is safe.';

const USER_MESSAGES: Record<RecorderErrorCode, string> = {
  permissionMissing: 'Hopmile needs your precise location to record. Turn it on in Settings.',
  trackingRefused: 'Your phone wouldn’t start GPS, so nothing is recording. Please try again.',
  storageFailed: 'Your phone couldn’t store that. Free up some space and try again.',
  invalidState: 'That didn’t work. Please try again.',
};

export class RecorderError extends Error {
  constructor(
    readonly code: RecorderErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'RecorderError';
  }
}

/** The text for the runner. Every failure that is not a `RecorderError` comes from SQLite. */
export function getRecorderErrorMessage(error: unknown): string {
  return USER_MESSAGES[error instanceof RecorderError ? error.code : 'storageFailed'];
}
