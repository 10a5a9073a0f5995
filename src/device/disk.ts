import {
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Failure } from '../core/errors/failure';
import type { Folder } from '../core/files/files';
import { base64ToText } from './base64';
import { filePath, folderPath } from './paths';

// Android's free space includes blocks reserved for the system, so a full disk doesn't read as 0.
const FULL_BELOW_BYTES = 256 * 1024 * 1024;

export async function readText(path: string): Promise<string> {
  try {
    return base64ToText(await readFile(path, 'base64'));
  } catch (error) {
    throw new Failure(error instanceof URIError ? 'notText' : 'readFailed');
  }
}

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) throw error;
  }
}

export async function moveInto(
  source: string,
  folder: Folder,
  name: string,
): Promise<void> {
  const target = filePath(folder, name);
  await mkdir(folderPath(folder));
  // Android renames over an existing file; iOS refuses to.
  if (Platform.OS === 'ios') await removeIfPresent(target);
  await moveFile(source, target);
}

/** Neither platform's error names a full disk, so free space decides which failure it is. */
export async function rejectAsWriteFailure(): Promise<never> {
  const isFull = await getFSInfo().then(
    ({ freeSpace }) => freeSpace < FULL_BELOW_BYTES,
    () => false,
  );
  throw new Failure(isFull ? 'storageFull' : 'writeFailed');
}
