import type { Book } from '../book/book';
import { Failure } from '../errors/failure';
import { changesBetween, createHistory, type History } from '../shifts/history';
import { encodePage } from './pageFormat';
import { PageTable } from './pageTable';
import type { Repository, Salvage } from './repository';
import {
  decodeEntries,
  encodeMeta,
  META_KEY,
  pageKey,
  PART_KEYS,
  type Entries,
  type Parts,
} from './storedFormat';

export const STORE_NAME = 'apronbook';

/** The calls that we need of a named AsyncStorage, whose `setMany` is one transaction. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Entries>;
  setMany(entries: Record<string, string>): Promise<void>;
}

/** What storage is known to hold, against which the next save is compared. */
interface Mirror {
  history: History;
  table: PageTable;
  dirtyPages: Set<number>;
  /** Null when unknown, so that the next save writes the meta key and every part. */
  written: { parts: Parts; pageCount: number } | null;
}

export function createPagedRepository(store: KeyValueStore): Repository {
  let mirror: Mirror | null = null;

  async function readAlone(key: string): Promise<Entries> {
    // Asks twice, because recovery overwrites whatever it gave up on.
    return store
      .getMany([key])
      .catch(() => store.getMany([key]))
      .catch(() => ({ [key]: null }));
  }

  return {
    async load(): Promise<Book | null> {
      mirror = null;
      const keys = await store.getAllKeys();
      const stored =
        keys.length > 0 ? decodeEntries(await store.getMany(keys)) : null;
      if (stored?.damaged) throw new Failure('damagedStorage');
      const pages = stored?.pages ?? [];
      const history = createHistory(pages.flat());
      const book = stored && { ...(stored.parts as Parts), history };
      mirror = {
        history,
        table: new PageTable(pages),
        dirtyPages: new Set(),
        written: book && { parts: book, pageCount: pages.length },
      };
      return book;
    },

    async salvage(blank: Book): Promise<Salvage> {
      mirror = null;
      const entries: Entries = {};
      for (const key of await store.getAllKeys())
        Object.assign(entries, await readAlone(key));
      const { parts, pages } = decodeEntries(entries);
      const history = createHistory(pages.flat());
      mirror = {
        history,
        table: new PageTable(pages),
        dirtyPages: new Set(pages.keys()),
        written: null,
      };
      const readable = Object.entries(entries).filter(
        (entry): entry is [string, string] => entry[1] !== null,
      );
      return {
        book: { ...blank, ...parts, history },
        rawEntries: Object.fromEntries(readable),
      };
    },

    async save(book: Book): Promise<void> {
      if (!mirror) throw new Failure('damagedStorage');
      const state = mirror;
      const { table, dirtyPages, written } = state;
      table
        .apply(changesBetween(state.history, book.history))
        .forEach(page => dirtyPages.add(page));
      state.history = book.history;

      const pageCount = table.pages.length;
      const entries: Record<string, string> = {};
      if (pageCount !== written?.pageCount)
        entries[META_KEY] = encodeMeta(pageCount);
      for (const key of PART_KEYS) {
        if (book[key] !== written?.parts[key])
          entries[key] = JSON.stringify(book[key]);
      }
      for (const page of dirtyPages)
        entries[pageKey(page)] = encodePage(table.shiftsOn(page));
      if (Object.keys(entries).length === 0) return;

      // A write that reports failure may still have landed, so its keys stay dirty until one succeeds.
      state.written = null;
      await store.setMany(entries);
      state.written = { parts: book, pageCount };
      dirtyPages.clear();
    },
  };
}
