import type { Book } from '../book/book';
import type { Change } from '../book/changes';
import { toFailure } from '../errors/failure';
import type { Repository } from './repository';

export interface WriterState {
  book: Book;
  /** True while memory holds changes that a write has failed to store. */
  writeFailed: boolean;
}

export interface Memory {
  getState(): WriterState;
  setState(patch: Partial<WriterState>): void;
}

export interface Writer {
  /** Changes memory at once. Resolves when the change is stored, however many tries that takes. */
  update(change: Change): Promise<void>;
  /** Works the new book out at its turn and changes memory only once it is stored. */
  transact(plan: (book: Book) => Book | Promise<Book>): Promise<void>;
  /** Tries again to store what is waiting. */
  flush(): void;
}

function replay(book: Book, changes: readonly Change[]): Book {
  return changes.reduce((changed, change) => change(changed), book);
}

/** The only caller of `repository.save`, with one write in flight at a time. */
export function createWriter(repository: Repository, memory: Memory): Writer {
  let queue: Promise<unknown> = Promise.resolve();
  let flushQueued = false;
  const unconfirmed: (() => void)[] = [];
  // For each unfinished transaction, the updates made since it was asked for.
  const overlaps = new Set<Change[]>();

  function enqueue(job: () => Promise<void>): Promise<void> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  async function store(book: Book): Promise<void> {
    const included = unconfirmed.length;
    await repository.save(book);
    if (memory.getState().writeFailed) memory.setState({ writeFailed: false });
    unconfirmed.splice(0, included).forEach(confirm => confirm());
  }

  function flush(): void {
    if (flushQueued) return;
    flushQueued = true;
    enqueue(async () => {
      flushQueued = false;
      if (unconfirmed.length > 0) await store(memory.getState().book);
    }).catch(() => memory.setState({ writeFailed: true }));
  }

  function update(change: Change): Promise<void> {
    memory.setState({ book: change(memory.getState().book) });
    overlaps.forEach(changes => changes.push(change));
    flush();
    return new Promise(resolve => unconfirmed.push(resolve));
  }

  function transact(plan: (book: Book) => Book | Promise<Book>): Promise<void> {
    const overlapping: Change[] = [];
    overlaps.add(overlapping);
    return enqueue(async () => {
      try {
        const planned = await plan(memory.getState().book);
        const next = replay(planned, overlapping.splice(0));
        await store(next);
        memory.setState({ book: replay(next, overlapping) });
      } catch (error) {
        throw toFailure(error, 'saveFailed');
      } finally {
        overlaps.delete(overlapping);
      }
    });
  }

  return { update, transact, flush };
}
