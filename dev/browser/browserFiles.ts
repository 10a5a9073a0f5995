import { Failure } from '../../src/core/errors/failure';
import type { FileStore, Folder, StoredFile } from '../../src/core/files/files';
import { switches } from './browserSwitches';

async function directory(folder: Folder): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(folder, {
    create: true,
  });
}

export async function openFile(folder: Folder, name: string): Promise<File> {
  try {
    return await (
      await (await directory(folder)).getFileHandle(name)
    ).getFile();
  } catch {
    throw new Failure('readFailed');
  }
}

/** Files in the browser's private file system, where a file stays empty until its write is closed. */
export const browserFiles: FileStore = {
  async list(folder) {
    const files: StoredFile[] = [];
    for await (const name of (await directory(folder)).keys()) {
      const file = await openFile(folder, name).catch(() => null);
      if (file?.size) files.push({ name, sizeBytes: file.size });
    }
    return files;
  },
  async write(folder, name, chunks) {
    if (switches.getState().storageFull) throw new Failure('storageFull');
    const handle = await (
      await directory(folder)
    ).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    try {
      for (const chunk of chunks) await stream.write(chunk);
      await stream.close();
    } catch (error) {
      await stream.abort();
      if ((await handle.getFile()).size === 0)
        await browserFiles.remove(folder, name);
      throw error;
    }
  },
  read: async (folder, name) => (await openFile(folder, name)).text(),
  remove: async (folder, name) =>
    (await directory(folder)).removeEntry(name).catch(() => undefined),
};
