import {
  MIME_TYPES,
  type Printer,
  type Sharer,
} from '../../src/core/files/files';
import { browserFiles, openFile } from './browserFiles';

function download(file: File): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  }).click();
}

function print(html: string): void {
  document.getElementById('printed')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printed',
    hidden: true,
    srcdoc: html,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** A page can't make a PDF by itself, so the HTML is kept under the PDF's name and printed when shared. */
export const browserPrinter: Printer = {
  printToFile: (html, name) => browserFiles.write('exports', name, [html]),
};

export const browserSharer: Sharer = {
  async shareFile(name, kind) {
    const file = await openFile('exports', name);
    if (kind === 'pdf') {
      print(await file.text());
      return 'unknown';
    }
    download(
      new File([await file.arrayBuffer()], name, { type: MIME_TYPES[kind] }),
    );
    return 'done';
  },
  shareText(text) {
    download(new File([text], 'shared-text.txt', { type: 'text/plain' }));
    return Promise.resolve('done');
  },
};
