import { showToast, type ToastContent } from '../ui/toast/toast';
import type { ViewStore } from './view.store';

/** Shows the result of background work, unless that would interrupt the shift editor. */
export function showBackgroundToast(
  viewStore: ViewStore,
  content: ToastContent,
): void {
  if (!viewStore.getState().editorOpen) showToast(content);
}
