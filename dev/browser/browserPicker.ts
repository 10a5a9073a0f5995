import { Failure } from '../../src/core/errors/failure';
import type { FilePicker, PickedFile } from '../../src/core/files/files';

function toPicked(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    async readText() {
      const bytes = await file.arrayBuffer();
      try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      } catch {
        throw new Failure('notText');
      }
    },
  };
}

export const browserPicker: FilePicker = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
      });
      const finish = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? toPicked(file) : null);
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
};
