import { Failure } from '../errors/failure';
import { formatCount } from '../text/text';
import type { PickedFile } from './files';

const MAX_MEGABYTES = 50;
export const MAX_SHIFTS = 50_000;

function checkSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1024 * 1024)
    throw new Failure('tooLarge', `The limit is ${MAX_MEGABYTES} MB.`);
}

export function checkShiftCount(count: number): void {
  if (count > MAX_SHIFTS)
    throw new Failure(
      'tooLarge',
      `The limit is ${formatCount(MAX_SHIFTS)} shifts in all.`,
    );
}

export async function readWithinLimit(file: PickedFile): Promise<string> {
  checkSize(file.sizeBytes ?? 0);
  const text = await file.readText();
  checkSize(text.length);
  return text;
}
