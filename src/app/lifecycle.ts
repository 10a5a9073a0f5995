import { AppState } from 'react-native';
import type { Stores } from '../stores/stores';

const CLOCK_CHECK_MS = 15_000;

/** Opens the records and keeps the app in step with the clock. Returns what stops it. */
export function startApp({ bookStore, viewStore }: Stores): () => void {
  function resume(): void {
    viewStore.readClock();
    bookStore.flush();
  }

  void bookStore.open();
  const ticker = setInterval(viewStore.readClock, CLOCK_CHECK_MS);
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') resume();
    else bookStore.flush();
  });
  return () => {
    clearInterval(ticker);
    appState.remove();
  };
}
