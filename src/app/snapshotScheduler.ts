import { showBackgroundToast } from '../stores/backgroundToast';
import type { Stores } from '../stores/stores';

const FOREGROUND_DELAY_MS = 800;
const IDLE_DELAY_MS = 3000;

export interface SnapshotScheduler {
  /** Call on launch and on resume. */
  handleForeground(): void;
  dispose(): void;
}

/** Debounces snapshot writes, so that they never compete with launch or with input. */
export function createSnapshotScheduler({
  bookStore,
  viewStore,
  snapshotStore,
}: Stores): SnapshotScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;

  let pendingDelayMs: number | null = null;

  function scheduleWrite(delayMs: number): void {
    clearTimeout(timer);
    pendingDelayMs = delayMs;
    timer = setTimeout(() => {
      pendingDelayMs = null;
      void snapshotStore.writeDueSnapshots();
    }, delayMs);
  }

  const subscriptions = [
    bookStore.subscribe(({ book }, previous) => {
      if (book.install.revision !== previous.book.install.revision)
        scheduleWrite(IDLE_DELAY_MS);
    }),
    viewStore.subscribe(({ editorOpen }, previous) => {
      if (previous.editorOpen && !editorOpen) scheduleWrite(IDLE_DELAY_MS);
      // Browsing is not idle time, so it restarts a pending delay.
      else if (pendingDelayMs !== null) scheduleWrite(pendingDelayMs);
    }),
    snapshotStore.subscribe(({ writeFailure }, previous) => {
      if (writeFailure && !previous.writeFailure)
        showBackgroundToast(viewStore, {
          title: writeFailure.title,
          message: 'The automatic snapshot was not saved.',
          failed: true,
        });
    }),
  ];

  return {
    handleForeground: () => scheduleWrite(FOREGROUND_DELAY_MS),
    dispose() {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
