import { createStore, type StoreApi } from 'zustand';
import type { OnProgress } from '../core/lists/slices';

export interface TaskState {
  /** User-facing label of the running task, or null when idle. */
  label: string | null;
  fraction: number;
}

export interface TaskStore extends StoreApi<TaskState> {
  reportProgress: OnProgress;
  /** Runs one long task at a time. Resolves to null without calling `task` while another is running. */
  runTask<Result>(
    label: string,
    task: (onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result | null>;
}

export function createTaskStore(): TaskStore {
  const store = createStore<TaskState>(() => ({ label: null, fraction: 0 }));
  const reportProgress: OnProgress = fraction => store.setState({ fraction });
  return {
    ...store,
    reportProgress,
    async runTask(label, task) {
      if (store.getState().label !== null) return null;
      store.setState({ label, fraction: 0 });
      try {
        return await task(reportProgress);
      } finally {
        store.setState({ label: null });
      }
    },
  };
}
