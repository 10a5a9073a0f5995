import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Book } from '../core/book/book';
import type { Services } from '../services/services';
import { createBookStore, type BookStore } from './book.store';
import { createViewStore, type ViewState, type ViewStore } from './view.store';

export interface Stores {
  bookStore: BookStore;
  viewStore: ViewStore;
}

export function createStores(services: Services): Stores {
  const bookStore = createBookStore(services);
  const viewStore = createViewStore(services.clock, bookStore);
  return { bookStore, viewStore };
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
