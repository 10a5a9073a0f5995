import { createPhone, PLATFORMS } from './fakes/phone';

describe.each(PLATFORMS)('the printer on %s', os => {
  let phone;
  let files;
  let printer;

  function launch() {
    phone.launch();
    files = require('../../src/device/fileStore').createFileStore();
    ({ printer } = require('../../src/device/printer'));
  }

  beforeEach(() => {
    phone = createPhone(os);
    launch();
  });

  it('puts the PDF among the exports, replacing one of its name', async () => {
    await printer.printToFile('<p>first</p>', '2026.pdf');
    await printer.printToFile('<p>second</p>', '2026.pdf');
    expect(await files.read('exports', '2026.pdf')).toBe('%PDF <p>second</p>');
    expect(phone.disk.files.size).toBe(1);
  });

  it('asks for half-inch margins and unscaled text', async () => {
    const print = jest.spyOn(phone.native.ExpoPrint, 'printToFileAsync');
    await printer.printToFile('<p></p>', '2026.pdf');
    expect(print.mock.lastCall[0]).toMatchObject({
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('reports a full disk, and deletes the partial PDF at the next launch', async () => {
    phone.disk.setFreeBytes(4);
    await expect(
      printer.printToFile('<p></p>', '2026.pdf'),
    ).rejects.toMatchObject({ kind: 'storageFull' });
    expect(await files.list('exports')).toEqual([]);

    launch();
    await new Promise(setImmediate);
    expect(phone.disk.files.size).toBe(0);
  });
});
