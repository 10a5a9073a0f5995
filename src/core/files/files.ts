/** `copies` lasts and joins the phone's own backup; `exports` is a cache of files to share. */
export type Folder = 'copies' | 'exports';

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

/** UTF-8 text files in app storage. Every method rejects with a `Failure`. */
export interface FileStore {
  /** Finished files only. A folder that was never written is empty. */
  list(folder: Folder): Promise<StoredFile[]>;
  /**
   * Writes the whole file or leaves none, replacing one of the same name.
   * Takes one chunk at a time, so that touches are handled between chunks.
   */
  write(folder: Folder, name: string, chunks: Iterable<string>): Promise<void>;
  read(folder: Folder, name: string): Promise<string>;
  /** Removing a missing file succeeds. */
  remove(folder: Folder, name: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null when the provider doesn't say. */
  sizeBytes: number | null;
  /** Rejects with `notText` for bytes that aren't UTF-8. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

export const MIME_TYPES = {
  csv: 'text/csv',
  backup: 'application/json',
  pdf: 'application/pdf',
} as const;

export type ExportKind = keyof typeof MIME_TYPES;

/** Android's share sheet doesn't tell a cancel from a success, hence `unknown`. */
export type ShareOutcome = 'done' | 'cancelled' | 'unknown';

/** On iOS these promises may never settle, so no spinner or lock may wait on them. */
export interface Sharer {
  /** Shares a file of the `exports` folder. */
  shareFile(name: string, kind: ExportKind): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
}

export interface Printer {
  /** Renders the page as a PDF of this name in the `exports` folder. */
  printToFile(html: string, name: string): Promise<void>;
}
