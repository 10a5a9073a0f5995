const FAILURES = {
  storageFull: [
    'Storage is full',
    'Free some space on this phone, then try again.',
  ],
  writeFailed: [
    'The file could not be written',
    'Nothing was changed. Try again.',
  ],
  saveFailed: [
    'The change could not be saved',
    'Your records are as they were. Check that this phone has free space.',
  ],
  readFailed: [
    'The file could not be read',
    'Check that it is downloaded to this phone, then try again.',
  ],
  shareFailed: ['Sharing did not work', 'Nothing was sent. Try again.'],
  notText: [
    'This file is not UTF-8 text',
    'In your spreadsheet, save it as CSV UTF-8 and choose it again.',
  ],
  tooLarge: ['This file is too large', 'The limit is 50 MB and 50,000 shifts.'],
  invalidBackup: [
    'This file is not a valid backup',
    'Choose a file made by Export backup.',
  ],
  invalidCsv: [
    'This file cannot be imported',
    'Choose a CSV file with one shift on each row.',
  ],
  damagedStorage: [
    'Your records could not be opened',
    'Nothing has been changed or erased.',
  ],
  newerStorage: [
    'Update Apronbook to continue',
    'Your records were saved by a newer version. Nothing has been changed or erased.',
  ],
  storeUnavailable: [
    'The store is unavailable',
    'Premium cannot be bought in this version of the app.',
  ],
  storeUnreachable: [
    'The store cannot be reached',
    'Check your connection, then try again.',
  ],
  storeRefused: [
    'The store refused the request',
    'Check your store account and payment method.',
  ],
  unknown: ['Something went wrong', 'Your records are unchanged. Try again.'],
} as const;

export type FailureKind = keyof typeof FAILURES;

/** A failure that has words for the user: a title, and `message` as the sentence under it. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly title: string;

  constructor(kind: FailureKind, message: string = FAILURES[kind][1]) {
    super(message);
    this.kind = kind;
    this.title = FAILURES[kind][0];
  }
}

export function toFailure(
  error: unknown,
  fallback: FailureKind = 'unknown',
): Failure {
  return error instanceof Failure ? error : new Failure(fallback);
}
