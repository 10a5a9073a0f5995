import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import { nativeError } from './nativeError';

/** The native half of expo-print. Its "PDF" is a header followed by the HTML. */
export function createPrintModule(disk) {
  return {
    async printToFileAsync({ html }) {
      const folder = `${disk.caches}/Print`;
      const path = `${folder}/${randomUUID()}.pdf`;
      // Rendering in a web view outlasts any file call made before it.
      await new Promise(jest.requireActual('node:timers').setImmediate);
      disk.folders.add(folder);
      if (!disk.append(path, Buffer.from(`%PDF ${html}`))) {
        throw nativeError('ERR_PDF_SAVING');
      }
      return { uri: pathToFileURL(path).href, numberOfPages: 1 };
    },
  };
}
