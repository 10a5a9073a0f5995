import { nativeError } from './nativeError';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_KEYS = 999;

/** The native half of async-storage's named stores. A batch lands whole or not at all. */
export function createStorageModule(os, disk) {
  const databases = new Map();
  const refusal = message => nativeError('AsyncStorageError', message);

  function open(name) {
    if (!databases.has(name)) databases.set(name, new Map());
    return databases.get(name);
  }

  function read(name, key) {
    const value = open(name).get(key) ?? null;
    if (
      os === 'android' &&
      Buffer.byteLength(value ?? '') > ANDROID_MAX_VALUE_BYTES
    ) {
      throw refusal('Row too big to fit into CursorWindow');
    }
    return { key, value };
  }

  return {
    getKeys: async name => [...open(name).keys()],
    clearStorage: async name => open(name).clear(),
    async getValues(name, keys) {
      if (os === 'android' && keys.length > ANDROID_MAX_KEYS) {
        throw refusal('too many SQL variables');
      }
      return keys.map(key => read(name, key));
    },
    async setValues(name, entries) {
      if (disk.freeBytes() === 0) throw refusal('database or disk is full');
      for (const { key, value } of entries) open(name).set(key, value);
      return entries;
    },
    async removeValues(name, keys) {
      for (const key of keys) open(name).delete(key);
    },
  };
}
