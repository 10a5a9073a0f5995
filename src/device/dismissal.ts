import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

const DISMISSAL_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
  'ERR_SHARING_IN_PROGRESS',
];

/** A system sheet rejects on a cancel, and on a second tap while it is open. Neither is a failure. */
export function isDismissal(error: unknown): boolean {
  return isErrorWithCode(error) && DISMISSAL_CODES.includes(error.code);
}
