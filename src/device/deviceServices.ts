import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  createPagedRepository,
  STORE_NAME,
} from '../core/storage/pagedRepository';
import type { Services } from '../services/services';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { loadFonts } from './fonts';
import { newId } from './ids';
import { printer } from './printer';
import { sharer } from './sharer';
import { useFontScale } from './useFontScale';

export function createDeviceServices(): Services {
  return {
    repository: createPagedRepository(createAsyncStorage(STORE_NAME)),
    clock,
    newId,
    files: createFileStore(),
    picker: filePicker,
    sharer,
    printer,
    billing: null,
    AdSlot: null,
    DatePicker,
    loadFonts,
    useFontScale,
  };
}
