import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { toFailure } from '../../core/errors/failure';
import { joinParts } from '../../core/text/text';

export interface ToastContent {
  title: string;
  message?: string;
  failed?: boolean;
  onUndo?(): void;
}

const BRIEF_MS = 3000;
const LONG_MS = 8000;

// Incremented by each show and hide.
let toastRevision = 0;

export function showToast(content: ToastContent): void {
  toastRevision++;
  const { title, message, onUndo } = content;
  Toast.show({
    props: content,
    visibilityTime: message || onUndo ? LONG_MS : BRIEF_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    joinParts([title, message, onUndo && 'Undo is available'], '. '),
  );
}

/** Shows `content` when `task` resolves, unless a later show or hide has made it stale. */
export async function showToastAfter(
  task: Promise<void>,
  content: ToastContent,
): Promise<void> {
  const revision = toastRevision;
  await task;
  if (revision === toastRevision) showToast(content);
}

export function showFailure(error: unknown): void {
  const { title, message } = toFailure(error);
  showToast({ title, message, failed: true });
}

export function hideToast(): void {
  toastRevision++;
  Toast.hide();
}
