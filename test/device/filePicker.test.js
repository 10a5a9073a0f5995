import { createPhone, PLATFORMS } from './fakes/phone';

describe.each(PLATFORMS)('the file picker on %s', os => {
  let phone;
  let filePicker;

  function pick(file) {
    phone.user.file = { name: 'tips.csv', ...file };
    return filePicker.pick();
  }

  beforeEach(() => {
    phone = createPhone(os);
    phone.launch();
    ({ filePicker } = require('../../src/device/filePicker'));
  });

  it.each(['tips.csv', 'Café tips #2 (100%).csv', 'a%20b.json'])(
    'reads a file named %s',
    async name => {
      const file = await pick({ name, content: 'Café' });
      expect(file).toMatchObject({ name, sizeBytes: 5 });
      expect(await file.readText()).toBe('Café');
    },
  );

  it('looks up a missing size where it can, without reading', async () => {
    const readFile = jest.spyOn(phone.native.ReactNativeFs, 'readFile');
    const file = await pick({ content: 'abc', hidesSize: true });
    expect(file.sizeBytes).toBe({ ios: 3, android: null }[os]);
    expect(readFile).not.toHaveBeenCalled();
    expect(await file.readText()).toBe('abc');
  });

  it.each([
    ['Latin-1', Buffer.from('Café', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFdate', 'utf16le')],
    ['a picture', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['an encoded surrogate', Buffer.from('eda0bc', 'hex')],
  ])('refuses %s as not text', async (_, content) => {
    const file = await pick({ content });
    await expect(file.readText()).rejects.toMatchObject({ kind: 'notText' });
  });

  it('reports a file that is gone by the time it is read', async () => {
    const file = await pick({ content: 'abc' });
    phone.disk.files.clear();
    await expect(file.readText()).rejects.toMatchObject({ kind: 'readFailed' });
  });

  it('gives null on a cancel', async () => {
    phone.user.answer = 'cancel';
    expect(await filePicker.pick()).toBeNull();
  });

  it('gives null on a second tap while the picker is open', async () => {
    phone.user.answer = 'wait';
    filePicker.pick();
    expect(await filePicker.pick()).toBeNull();
  });

  it('reports a picker that fails to open', async () => {
    phone.user.answer = 'fail';
    await expect(filePicker.pick()).rejects.toMatchObject({
      kind: 'readFailed',
    });
  });
});
