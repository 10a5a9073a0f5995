import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import type { Clock } from '../../src/core/dates/clock';
import {
  createPagedRepository,
  STORE_NAME,
} from '../../src/core/storage/pagedRepository';
import type { Services } from '../../src/services/services';
import { createFakeAdSlot } from '../fakeAdSlot';
import { createFakeBilling } from '../fakeBilling';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserPicker } from './browserPicker';
import { browserPrinter, browserSharer } from './browserSharing';
import { switches } from './browserSwitches';

export const storage = createAsyncStorage(STORE_NAME);

const clock: Clock = {
  now: () => new Date(Date.now() + switches.getState().clockOffsetMs),
};

let areAppWritesSuspended = false;

/** Blocks the running app's writes until the next reload, so that a dev tool is the only writer. */
export function suspendAppWrites(): void {
  areAppWritesSuspended = true;
}

function writeEntries(entries: Record<string, string>): Promise<void> {
  if (areAppWritesSuspended) return new Promise(() => undefined);
  if (switches.getState().storageFull)
    return Promise.reject(new Error('setMany rejected: storageFull is true'));
  return storage.setMany(entries);
}

export const browserServices: Services = {
  repository: createPagedRepository({
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    setMany: writeEntries,
  }),
  clock,
  newId: () => crypto.randomUUID(),
  files: browserFiles,
  picker: browserPicker,
  sharer: browserSharer,
  printer: browserPrinter,
  billing: createFakeBilling(switches, clock),
  AdSlot: createFakeAdSlot(switches),
  DatePicker: BrowserDatePicker,
  async loadFonts() {
    await Promise.all([...document.fonts].map(font => font.load()));
  },
  useFontScale: () => useStore(switches, state => state.fontScale),
};
