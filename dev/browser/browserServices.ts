import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import type { Clock } from '../../src/core/dates/clock';
import {
  createPagedRepository,
  STORE_NAME,
} from '../../src/core/storage/pagedRepository';
import type { Services } from '../../src/services/services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserPicker } from './browserPicker';
import { browserPrinter, browserSharer } from './browserSharing';
import { switches } from './browserSwitches';

export const storage = createAsyncStorage(STORE_NAME);

const clock: Clock = {
  now: () => new Date(Date.now() + switches.getState().clockOffsetMs),
};

export const browserServices: Services = {
  repository: createPagedRepository({
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    setMany: entries =>
      switches.getState().storageFull
        ? Promise.reject(new Error('The disk is full'))
        : storage.setMany(entries),
  }),
  clock,
  newId: () => crypto.randomUUID(),
  files: browserFiles,
  picker: browserPicker,
  sharer: browserSharer,
  printer: browserPrinter,
  billing: null,
  AdSlot: null,
  DatePicker: BrowserDatePicker,
  async loadFonts() {
    await Promise.all([...document.fonts].map(font => font.load()));
  },
  useFontScale: () => useStore(switches, state => state.fontScale),
};
