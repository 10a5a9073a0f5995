import type { Book } from '../book/book';

export interface Salvage {
  /** The records that could still be read. */
  book: Book;
  /** Every key that storage gave back, sound or not. */
  rawEntries: Record<string, string>;
}

export interface Repository {
  /** Null only when nothing was ever stored. Rejects when anything is unreadable. */
  load(): Promise<Book | null>;
  /** Stores the whole book or none of it. One call at a time, after `load` or `salvage`. */
  save(book: Book): Promise<void>;
  /** Reads what it can of damaged storage, filling the gaps from `blank`. The next save replaces it all. */
  salvage(blank: Book): Promise<Salvage>;
}
