import { fileURLToPath, pathToFileURL } from 'node:url';
import { nativeError } from './nativeError';
import { never } from './user';

function contentUri(name) {
  const id = encodeURIComponent(`primary:Download/${name}`);
  return `content://com.android.externalstorage.documents/document/${id}`;
}

/** The native half of @react-native-documents/picker. Saving is Android's two-step version. */
export function createDocumentPickerModule(os, disk, user) {
  let isOpen = false;
  let saving = null;

  async function present() {
    if (isOpen) throw nativeError('ASYNC_OP_IN_PROGRESS');
    if (user.answer === 'cancel') throw nativeError('OPERATION_CANCELED');
    isOpen = user.answer === 'wait';
    if (isOpen) await never();
  }

  return {
    async pick() {
      await present();
      if (user.answer === 'fail') throw nativeError('NULL_PRESENTER');
      const { name, content, hidesSize } = user.file;
      const bytes = Buffer.from(content);
      const place = os === 'ios' ? `${disk.inbox}/${name}` : contentUri(name);
      disk.files.set(place, bytes);
      return [
        {
          uri: os === 'ios' ? pathToFileURL(place).href : place,
          name,
          size: hidesSize ? null : bytes.length,
          type: 'application/octet-stream',
          error: null,
        },
      ];
    },
    async saveDocument(options) {
      if (!options.mimeType) throw nativeError('OTHER_PRESENTING_ERROR');
      await present();
      saving = options;
      return { uri: contentUri(options.fileName) };
    },
    async writeDocuments({ uri }) {
      const { sourceUris, fileName: name, mimeType } = saving;
      const bytes = disk.files.get(fileURLToPath(sourceUris[0]));
      if (!bytes) throw nativeError('EUNSPECIFIED');
      if (user.answer === 'fail') {
        return [{ uri, name, error: 'Nothing was copied' }];
      }
      user.received.push({
        via: 'saveDialog',
        name,
        mimeType,
        text: String(bytes),
      });
      return [{ uri, name, error: null }];
    },
  };
}
