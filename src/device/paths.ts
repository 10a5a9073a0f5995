import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import type { Folder } from '../core/files/files';

const FILE_SCHEME = 'file://';

const ROOTS: Record<Folder, string> = {
  copies: DocumentDirectoryPath,
  exports: CachesDirectoryPath,
};

/** Where expo-print writes a PDF before it gets its name. */
export const PRINT_PATH = `${CachesDirectoryPath}/Print`;

/** Android's backup rules name the `copies` path too. */
export function folderPath(folder: Folder): string {
  return `${ROOTS[folder]}/${folder}`;
}

export function filePath(folder: Folder, name: string): string {
  return `${folderPath(folder)}/${name}`;
}

/** Beside the folder, so that moving a finished file into it is one rename. */
export function unfinishedPath(folder: Folder): string {
  return `${ROOTS[folder]}/unfinished`;
}

export function pathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The file library opens `content://` as it is, but doesn't percent-decode `file://`. */
export function uriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
