import { replaceWith } from '../../src/core/backup/backup';
import { readBackup } from '../../src/core/backup/readBackup';
import { emptyBook } from '../../src/core/book/book';
import { revised } from '../../src/core/book/changes';
import { createPagedRepository } from '../../src/core/storage/pagedRepository';
import { pageKey } from '../../src/core/storage/storedFormat';
import { browserServices, storage, suspendAppWrites } from './browserServices';

// These functions bypass the app's writer, so the page must be reloaded after each call.

export async function storeBackup(text: string): Promise<void> {
  suspendAppWrites();
  const repository = createPagedRepository(storage);
  const { book } = await repository.salvage(emptyBook(crypto.randomUUID()));
  const restored = replaceWith(
    { ...book, draft: null },
    await readBackup(text),
  );
  await repository.save(
    revised(restored, browserServices.clock.now().getTime()),
  );
}

export async function storeSampleHistory(): Promise<void> {
  await storeBackup(
    (await import('../sample/four-years.backup.json?raw')).default,
  );
}

export async function eraseEverything(): Promise<void> {
  suspendAppWrites();
  localStorage.clear();
  await storage.clear();
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys())
    await root.removeEntry(name, { recursive: true });
}

export function damageFirstPage(): Promise<void> {
  suspendAppWrites();
  return storage.setItem(pageKey(0), '[{"damaged');
}
