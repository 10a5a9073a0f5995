import {
  appendFile,
  exists,
  mkdir,
  readDir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Failure } from '../core/errors/failure';
import type { FileStore, Folder, StoredFile } from '../core/files/files';
import { textToBase64 } from './base64';
import {
  moveInto,
  readText,
  rejectAsWriteFailure,
  removeIfPresent,
} from './disk';
import { newId } from './ids';
import { filePath, folderPath, PRINT_PATH, unfinishedPath } from './paths';

/** Make one per launch: it starts by deleting what a killed process left half written. */
export function createFileStore(): FileStore {
  const swept = Promise.all([
    discard(unfinishedPath('copies')),
    discard(unfinishedPath('exports')),
    discard(PRINT_PATH),
  ]);

  return {
    list,
    write: (folder, name, chunks) =>
      swept.then(() => write(folder, name, chunks)),
    read: (folder, name) => readText(filePath(folder, name)),
    remove: (folder, name) =>
      removeIfPresent(filePath(folder, name)).catch(rejectAsWriteFailure),
  };
}

async function list(folder: Folder): Promise<StoredFile[]> {
  const path = folderPath(folder);
  try {
    const entries = (await exists(path)) ? await readDir(path) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({ name, sizeBytes: size }));
  } catch {
    throw new Failure('readFailed');
  }
}

async function write(
  folder: Folder,
  name: string,
  chunks: Iterable<string>,
): Promise<void> {
  const temporary = `${unfinishedPath(folder)}/${newId()}`;
  try {
    // Each call maps its own failure, so an error thrown by `chunks` passes through as it is.
    await mkdir(unfinishedPath(folder)).catch(rejectAsWriteFailure);
    await writeFile(temporary, '', 'base64').catch(rejectAsWriteFailure);
    for (const chunk of chunks) {
      const bytes = textToBase64(chunk);
      await appendFile(temporary, bytes, 'base64').catch(rejectAsWriteFailure);
    }
    await moveInto(temporary, folder, name).catch(rejectAsWriteFailure);
  } catch (error) {
    await discard(temporary);
    throw error;
  }
}

/** What can't be deleted now is deleted at the next launch. */
function discard(path: string): Promise<void> {
  return removeIfPresent(path).catch(() => undefined);
}
