import { createStore, type StoreApi } from 'zustand';

const IDLE_DELAY_MS = 1200;

/** Tracks touches and scrolling without re-rendering, so that layout changes can wait for both to end. */
export interface TouchActivity extends StoreApi<{ isActive: boolean }> {
  handleTouchStart(): void;
  handleTouchEnd(): void;
  handleScroll(): void;
}

export function createTouchActivity(): TouchActivity {
  const store = createStore(() => ({ isActive: false }));
  let isTouching = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function recordActivity(): void {
    clearTimeout(idleTimer);
    store.setState({ isActive: true });
    if (!isTouching)
      idleTimer = setTimeout(
        () => store.setState({ isActive: false }),
        IDLE_DELAY_MS,
      );
  }

  return {
    ...store,
    handleTouchStart() {
      isTouching = true;
      recordActivity();
    },
    handleTouchEnd() {
      isTouching = false;
      recordActivity();
    },
    handleScroll: recordActivity,
  };
}
