import type { Book } from '../book/book';
import { Failure } from '../errors/failure';
import type { Shift } from '../shifts/shift';
import { decodePage } from './pageFormat';

const FORMAT_VERSION = 1;
const PAGE_PREFIX = 'shifts/';

export const META_KEY = 'meta';

export type Entries = Record<string, string | null>;

/** Each part of the book but its history is stored under its own name. */
export type Parts = Omit<Book, 'history'>;

interface Meta {
  formatVersion: number;
  pageCount: number;
}

type Check = (value: unknown) => boolean;

const having =
  (types: Record<string, string>): Check =>
  value =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(types).every(
      ([field, type]) =>
        typeof (value as Record<string, unknown>)[field] === type,
    );
const listOf =
  (check: Check): Check =>
  value =>
    Array.isArray(value) && value.every(check);
const orNull =
  (check: Check): Check =>
  value =>
    value === null || check(value);

// Enough to tell damage from data. Only files from outside are validated in full.
const META_CHECK = having({ formatVersion: 'number' });
const PART_CHECKS: Record<keyof Parts, Check> = {
  jobs: listOf(
    having({
      id: 'string',
      name: 'string',
      hourlyRate: 'number',
      tipOutValue: 'number',
    }),
  ),
  goals: listOf(having({ id: 'string', period: 'string', amount: 'number' })),
  settings: having({ weekStartDay: 'number', currencySymbol: 'string' }),
  install: having({ id: 'string', onboarded: 'boolean', revision: 'number' }),
  draft: orNull(
    having({
      id: 'string',
      date: 'string',
      text: 'object',
      tipOutRule: 'object',
    }),
  ),
  entitlement: orNull(having({ premium: 'boolean' })),
};

export const PART_KEYS = Object.keys(PART_CHECKS) as (keyof Parts)[];

export function pageKey(page: number): string {
  return PAGE_PREFIX + page;
}

export function encodeMeta(pageCount: number): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    pageCount,
  } satisfies Meta);
}

export interface Decoded {
  parts: Partial<Parts>;
  /** An unreadable page is empty here. */
  pages: Shift[][];
  damaged: boolean;
}

/** Decodes all that it can. Throws only for a newer format, which must be left alone. */
export function decodeEntries(entries: Entries): Decoded {
  let damaged = false;
  function read<T>(
    key: string,
    decode: (text: string) => T,
    check?: Check,
  ): T | undefined {
    try {
      const value = decode(entries[key] ?? '');
      if (!check || check(value)) return value;
    } catch {
      // Text that doesn't decode is damage, as is a value that fails its check.
    }
    damaged = true;
    return undefined;
  }

  const meta = read<Meta>(META_KEY, JSON.parse, META_CHECK);
  if (meta && meta.formatVersion > FORMAT_VERSION)
    throw new Failure('newerStorage');

  const parts = PART_KEYS.map(key => [
    key,
    read<unknown>(key, JSON.parse, PART_CHECKS[key]),
  ]);
  const pageNumbers = Object.keys(entries)
    .filter(key => key.startsWith(PAGE_PREFIX))
    .map(key => Number(key.slice(PAGE_PREFIX.length)));
  const pageCount = Math.max(-1, ...pageNumbers) + 1;
  const pages = Array.from(
    { length: pageCount },
    (_, page) => read(pageKey(page), decodePage) ?? [],
  );
  return {
    parts: Object.fromEntries(
      parts.filter(([, value]) => value !== undefined),
    ) as Partial<Parts>,
    pages,
    damaged: damaged || pageCount !== meta?.pageCount,
  };
}
