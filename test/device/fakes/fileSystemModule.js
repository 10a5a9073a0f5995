import { posix } from 'node:path';
import { nativeError } from './nativeError';

const ANDROID_RESERVED_BYTES = 128 * 1024 * 1024;

/** The native half of @dr.pogodin/react-native-fs. */
export function createFileSystemModule(os, disk) {
  const { files, folders } = disk;
  const refusal = (ios, android) => nativeError({ ios, android }[os]);
  const allPaths = () => [...files.keys(), ...folders];
  const describe = path => ({
    path,
    name: posix.basename(path),
    size: files.get(path)?.length ?? 64,
    type: files.has(path) ? 'file' : 'folder',
  });

  function append(path, base64) {
    if (!disk.hasParent(path)) throw nativeError('ENOENT');
    const iosCode = files.has(path) ? 'RNFS:0' : 'ENOENT';
    if (!disk.append(path, Buffer.from(base64, 'base64'))) {
      throw refusal(iosCode, 'RNFS');
    }
  }

  return {
    getConstants: () => ({
      DocumentDirectoryPath: disk.documents,
      CachesDirectoryPath: disk.caches,
      FileTypeRegular: 'file',
      FileTypeDirectory: 'folder',
    }),
    getFSInfo: async () => ({
      freeSpace:
        disk.freeBytes() + (os === 'android' ? ANDROID_RESERVED_BYTES : 0),
    }),
    exists: async path => disk.has(path),
    appendFile: async (path, base64) => append(path, base64),
    async writeFile(path, base64) {
      files.delete(path);
      append(path, base64);
    },
    async mkdir(path) {
      if (!folders.has(path) && disk.freeBytes() === 0) {
        throw refusal('NSCocoaErrorDomain:640', 'RNFS');
      }
      folders.add(path);
    },
    async readDir(folder) {
      if (!folders.has(folder)) throw refusal('NSCocoaErrorDomain:260', 'RNFS');
      return allPaths()
        .filter(path => posix.dirname(path) === folder)
        .map(describe);
    },
    async readFile(path) {
      if (!files.has(path)) throw nativeError('ENOENT');
      return files.get(path).toString('base64');
    },
    async stat(path) {
      // It needs a provider's `_data` column, which most document providers lack.
      if (!disk.has(path) || path.startsWith('content://')) {
        throw refusal('NSCocoaErrorDomain:260', 'ENOENT');
      }
      return describe(path);
    },
    async moveFile(source, target) {
      if (!files.has(source) || !disk.hasParent(target)) {
        throw refusal('NSCocoaErrorDomain:4', 'ENOENT');
      }
      if (os === 'ios' && disk.has(target)) {
        throw nativeError('NSCocoaErrorDomain:516');
      }
      files.set(target, files.get(source));
      files.delete(source);
    },
    async unlink(target) {
      if (!disk.has(target)) throw refusal('ENOENT', 'RNFS');
      for (const path of allPaths()) {
        if (`${path}/`.startsWith(`${target}/`)) {
          files.delete(path);
          folders.delete(path);
        }
      }
    },
  };
}
