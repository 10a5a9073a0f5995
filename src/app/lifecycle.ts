import { AppState } from 'react-native';
import type { Stores } from '../stores/stores';
import { createSnapshotScheduler } from './snapshotScheduler';

const CLOCK_POLL_INTERVAL_MS = 15_000;

/** Loads the book and starts background work. Returns the cleanup function. */
export function startApp(stores: Stores): () => void {
  const { bookStore, viewStore, premiumStore, exporter } = stores;
  const snapshotScheduler = createSnapshotScheduler(stores);

  function handleForeground(): void {
    viewStore.readClock();
    viewStore.setState({ adFailed: false });
    snapshotScheduler.handleForeground();
    void premiumStore.refreshEntitlement();
  }

  function handleClockTick(): void {
    viewStore.readClock();
    premiumStore.checkExpiry();
    bookStore.flush();
  }

  const unsubscribe = bookStore.subscribe(({ phase }, previous) => {
    if (phase === 'ready' && previous.phase !== 'ready') handleForeground();
  });
  const clockTimer = setInterval(handleClockTick, CLOCK_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', state => {
    bookStore.flush();
    if (state === 'active') handleForeground();
  });
  void bookStore.open().then(exporter.deleteOldExports);

  return () => {
    unsubscribe();
    clearInterval(clockTimer);
    appStateSubscription.remove();
    snapshotScheduler.dispose();
  };
}
