import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Book } from '../core/book/book';
import type { Services } from '../services/services';
import { createBookStore, type BookStore } from './book.store';
import {
  createBulkChangeStore,
  type BulkChangeStore,
} from './bulkChange.store';
import { createExporter, type Exporter } from './exporter';
import { createImportStore, type ImportStore } from './import.store';
import { createPremiumStore, type PremiumStore } from './premium.store';
import { createRestoreStore, type RestoreStore } from './restore.store';
import { createSnapshotStore, type SnapshotStore } from './snapshot.store';
import { createTaskStore, type TaskStore } from './task.store';
import { createViewStore, type ViewState, type ViewStore } from './view.store';

export interface Stores {
  bookStore: BookStore;
  viewStore: ViewStore;
  taskStore: TaskStore;
  snapshotStore: SnapshotStore;
  bulkChangeStore: BulkChangeStore;
  restoreStore: RestoreStore;
  importStore: ImportStore;
  premiumStore: PremiumStore;
  exporter: Exporter;
}

export function createStores(services: Services): Stores {
  const bookStore = createBookStore(services);
  const viewStore = createViewStore(services.clock, bookStore);
  const taskStore = createTaskStore();
  const snapshotStore = createSnapshotStore(services, bookStore, viewStore);
  return {
    bookStore,
    viewStore,
    taskStore,
    snapshotStore,
    bulkChangeStore: createBulkChangeStore(
      services,
      bookStore,
      snapshotStore,
      taskStore.reportProgress,
    ),
    restoreStore: createRestoreStore(services, bookStore, taskStore),
    importStore: createImportStore(services, bookStore, taskStore),
    premiumStore: createPremiumStore(services, bookStore, viewStore),
    exporter: createExporter(services, bookStore, taskStore),
  };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores needs <App> above it');
  return stores;
}

export function useBook<Selected>(select: (book: Book) => Selected): Selected {
  return useStore(useStores().bookStore, state => select(state.book));
}

export function useView<Selected>(
  select: (view: ViewState) => Selected,
): Selected {
  return useStore(useStores().viewStore, select);
}

export function useSymbol(): string {
  return useBook(book => book.settings.currencySymbol);
}

export function useWeekStart(): number {
  return useBook(book => book.settings.weekStartDay);
}

export function useToday(): string {
  return useView(view => view.today);
}

export function useIsTaskRunning(): boolean {
  return useStore(useStores().taskStore, state => state.label !== null);
}

export function useIsPremium(): boolean {
  return useStore(useStores().premiumStore, state => state.isPremium);
}
