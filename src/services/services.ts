import type { ComponentType } from 'react';
import type { Billing } from '../core/billing/billing';
import type { Clock } from '../core/dates/clock';
import type {
  FilePicker,
  FileStore,
  Printer,
  Sharer,
} from '../core/files/files';
import type { Repository } from '../core/storage/repository';

export interface DatePickerProps {
  visible: boolean;
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, as is the value picked. */
  value: string;
  /** Called on confirm and on cancel, before `onPick`. */
  onClose(): void;
  onPick(value: string): void;
}

export interface AdSlotProps {
  onLoaded(): void;
  onFailed(): void;
}

/** Draws one banner, 50 points high, and reports how loading it went. */
export type AdSlot = ComponentType<AdSlotProps>;

/** Everything outside the app, as an entry point hands it in. */
export interface Services {
  repository: Repository;
  clock: Clock;
  newId(): string;
  files: FileStore;
  picker: FilePicker;
  sharer: Sharer;
  printer: Printer;
  billing: Billing | null;
  AdSlot: AdSlot | null;
  DatePicker: ComponentType<DatePickerProps>;
  loadFonts(): Promise<void>;
  /** The system's text size, where 1 is the default. */
  useFontScale(): number;
}
