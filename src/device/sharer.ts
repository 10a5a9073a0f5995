import { saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import { Platform, Share, type ShareContent } from 'react-native';
import { Failure } from '../core/errors/failure';
import {
  MIME_TYPES,
  type ExportKind,
  type ShareOutcome,
  type Sharer,
} from '../core/files/files';
import { isDismissal } from './dismissal';
import { filePath, pathToUri } from './paths';

export const sharer: Sharer = {
  shareFile: (name, kind) => shareFile(name, kind).catch(cancelOrFail),
  shareText: message => openShareSheet({ message }).catch(cancelOrFail),
};

async function shareFile(
  name: string,
  kind: ExportKind,
): Promise<ShareOutcome> {
  const url = pathToUri(filePath('exports', name));
  // On Android the built-in sheet drops `url`.
  if (Platform.OS === 'ios') return openShareSheet({ url });

  const mimeType = MIME_TYPES[kind];
  if (kind !== 'backup') {
    await shareAsync(url, { mimeType });
    return 'unknown';
  }

  // Unlike the share sheet, the save dialog tells whether the backup was written.
  const [saved] = await saveDocuments({
    sourceUris: [url],
    fileName: name,
    mimeType,
  });
  if (saved.error) throw new Error(saved.error);
  return 'done';
}

async function openShareSheet(content: ShareContent): Promise<ShareOutcome> {
  const { action } = await Share.share(content);
  if (Platform.OS === 'android') return 'unknown';
  return action === Share.sharedAction ? 'done' : 'cancelled';
}

function cancelOrFail(error: unknown): ShareOutcome {
  if (isDismissal(error)) return 'cancelled';
  throw new Failure('shareFailed');
}
