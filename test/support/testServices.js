import { randomUUID } from 'node:crypto';
import { createStores } from '../../src/stores/stores';
import { createMemoryFiles, createTestClock } from './memoryDevices';
import { createMemoryRepository } from './memoryRepository';

export function createTestServices({ book = null, ...overrides } = {}) {
  return {
    repository: createMemoryRepository(book),
    clock: createTestClock(),
    newId: randomUUID,
    files: createMemoryFiles(),
    picker: { pick: jest.fn(async () => null) },
    sharer: {
      shareFile: jest.fn(async () => 'done'),
      shareText: jest.fn(async () => 'done'),
    },
    printer: { printToFile: jest.fn(async () => {}) },
    billing: null,
    AdSlot: null,
    DatePicker: jest.fn(() => null),
    loadFonts: async () => {},
    useFontScale: () => 1,
    ...overrides,
  };
}

export async function openStores(options) {
  const services = createTestServices(options);
  const stores = createStores(services);
  await stores.bookStore.open();
  return { ...stores, services, book: () => stores.bookStore.getState().book };
}

/** Lets every promise that isn't waiting on a timer settle. */
export function settle() {
  return new Promise(resolve =>
    jest.requireActual('node:timers').setImmediate(resolve),
  );
}
