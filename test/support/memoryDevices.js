import { Failure } from '../../src/core/errors/failure';

export function createMemoryKeyValue(entries = {}) {
  return {
    entries,
    getAllKeys: async () => Object.keys(entries),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries[key] ?? null])),
    async setMany(batch) {
      Object.assign(entries, batch);
    },
  };
}

export function createMemoryFiles() {
  const folders = { copies: new Map(), exports: new Map() };
  return {
    folders,
    list: async folder =>
      [...folders[folder]].map(([name, text]) => ({
        name,
        sizeBytes: text.length,
      })),
    async write(folder, name, chunks) {
      let text = '';
      for (const chunk of chunks) text += await chunk;
      folders[folder].set(name, text);
    },
    read: async (folder, name) =>
      folders[folder].get(name) ?? Promise.reject(new Failure('readFailed')),
    async remove(folder, name) {
      folders[folder].delete(name);
    },
  };
}

/** Takes local times, such as '2027-01-07T20:00'. */
export function createTestClock(start = '2027-01-07T20:00') {
  let now = new Date(start);
  return {
    now: () => now,
    set(time) {
      now = new Date(time);
    },
    advanceDays(days) {
      now = new Date(now.getTime() + days * 86_400_000);
    },
  };
}
