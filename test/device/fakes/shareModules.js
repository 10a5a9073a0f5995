import { posix } from 'node:path';
import { fileURLToPath } from 'node:url';
import { nativeError } from './nativeError';
import { never } from './user';

function fileAt(disk, url) {
  const path = fileURLToPath(url);
  const bytes = disk.files.get(path);
  return bytes && { name: posix.basename(path), text: String(bytes) };
}

/** Behind React Native's `Share` on iOS. */
export function createActionSheetModule(disk, user) {
  return {
    showShareActionSheetWithOptions({ url, message }, onError, onClose) {
      const item = url ? fileAt(disk, url) : { text: message };
      if (user.answer === 'wait') return;
      if (user.answer === 'cancel') return onClose(false, null);
      if (user.answer === 'fail' || !item) {
        return onError(nativeError('ENSCOCOAERRORDOMAIN260'));
      }
      user.received.push({ via: 'shareSheet', ...item });
      onClose(true, 'com.apple.DocumentManagerUICore.SaveToFiles');
    },
  };
}

/** Behind React Native's `Share` on Android, which reports success once the sheet opens. */
export function createShareModule(user) {
  return {
    async share({ message }) {
      if (user.answer === 'fail') throw nativeError('E_UNABLE_TO_OPEN_DIALOG');
      if (user.answer === 'accept') {
        user.received.push({ via: 'shareSheet', text: message });
      }
      return { action: 'sharedAction' };
    },
  };
}

/** expo-sharing on Android, where a cancel resolves like a success. */
export function createExpoSharingModule(disk, user) {
  let isOpen = false;
  return {
    async shareAsync(url, { mimeType }) {
      if (isOpen) throw nativeError('ERR_SHARING_IN_PROGRESS');
      if (user.answer === 'fail') throw nativeError('ERR_SHARING_FAILED');
      const file = fileAt(disk, url);
      isOpen = user.answer === 'wait';
      if (isOpen) await never();
      if (user.answer === 'accept' && file) {
        user.received.push({ via: 'shareSheet', mimeType, ...file });
      }
    },
  };
}
