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

export function showToast(content: ToastContent): void {
  const { title, message, onUndo } = content;
  Toast.show({
    props: content,
    visibilityTime: message || onUndo ? LONG_MS : BRIEF_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    joinParts([title, message, onUndo && 'Undo is available'], '. '),
  );
}

export function showFailure(error: unknown): void {
  const { title, message } = toFailure(error);
  showToast({ title, message, failed: true });
}

export function hideToast(): void {
  Toast.hide();
}
