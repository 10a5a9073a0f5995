import { posix } from 'node:path';

const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/5F2C';
const ANDROID_DATA = '/data/user/0/app.apronbook';

const LAYOUTS = {
  ios: {
    documents: `${IOS_CONTAINER}/Documents`,
    caches: `${IOS_CONTAINER}/Library/Caches`,
    inbox: `${IOS_CONTAINER}/tmp/app.apronbook-Inbox`,
  },
  android: {
    documents: `${ANDROID_DATA}/files`,
    caches: `${ANDROID_DATA}/cache`,
  },
};

/** A phone's storage. `files` maps a path or a content:// URI to its bytes. */
export function createDisk(os) {
  const layout = LAYOUTS[os];
  const files = new Map();
  const folders = new Set([layout.documents, layout.caches]);
  let capacity = 64e9;
  const usedBytes = () =>
    [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  const freeBytes = () => Math.max(0, capacity - usedBytes());

  return {
    ...layout,
    files,
    folders,
    freeBytes,
    setFreeBytes(count) {
      capacity = usedBytes() + count;
    },
    has: path => files.has(path) || folders.has(path),
    hasParent: path => folders.has(posix.dirname(path)),
    /** Keeps as much as fits, and says whether that was all of it. */
    append(path, bytes) {
      const fitting = bytes.subarray(0, freeBytes());
      files.set(
        path,
        Buffer.concat([files.get(path) ?? Buffer.alloc(0), fitting]),
      );
      return fitting.length === bytes.length;
    },
  };
}
