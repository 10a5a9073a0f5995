import { stat } from '@dr.pogodin/react-native-fs';
import { pick, types } from '@react-native-documents/picker';
import { Failure } from '../core/errors/failure';
import type { FilePicker, PickedFile } from '../core/files/files';
import { readText } from './disk';
import { isDismissal } from './dismissal';
import { uriToPath } from './paths';

export const filePicker: FilePicker = {
  async pick(): Promise<PickedFile | null> {
    try {
      // Android providers mislabel JSON and CSV, so the content is judged instead of the type.
      const [file] = await pick({ type: types.allFiles });
      const path = uriToPath(file.uri);
      return {
        name: file.name ?? 'Chosen file',
        sizeBytes: file.size ?? (await sizeOnDisk(path)),
        readText: () => readText(path),
      };
    } catch (error) {
      if (isDismissal(error)) return null;
      throw new Failure('readFailed');
    }
  },
};

/** Null for a `content://` document with no local file behind it. */
function sizeOnDisk(path: string): Promise<number | null> {
  return stat(path).then(
    ({ size }) => size,
    () => null,
  );
}
