export function createMemoryRepository(stored = null) {
  return {
    load: async () => stored,
    async save(book) {
      stored = book;
    },
    salvage: async blank => ({ book: stored ?? blank, rawEntries: {} }),
  };
}
