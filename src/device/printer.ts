import { printToFileAsync } from 'expo-print';
import type { Printer } from '../core/files/files';
import { moveInto, rejectAsWriteFailure } from './disk';
import { uriToPath } from './paths';

// Points, read by iOS only. Android takes its margins from the page's own `@page` rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const printer: Printer = {
  async printToFile(html: string, name: string): Promise<void> {
    try {
      const { uri } = await printToFileAsync({
        html,
        margins: MARGINS,
        // Otherwise Android scales the page by the system's text size.
        textZoom: 100,
      });
      await moveInto(uriToPath(uri), 'exports', name);
    } catch {
      await rejectAsWriteFailure();
    }
  },
};
