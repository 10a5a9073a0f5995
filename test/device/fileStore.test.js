import fc from 'fast-check';
import { createPhone, PLATFORMS } from './fakes/phone';
import { never } from './fakes/user';

describe.each(PLATFORMS)('the file store on %s', os => {
  let phone;
  let files;

  function launch() {
    phone.launch();
    files = require('../../src/device/fileStore').createFileStore();
  }

  const spyOnDisk = call => jest.spyOn(phone.native.ReactNativeFs, call);
  const pathsOnDisk = () => [...phone.disk.files.keys()];
  const copyPath = name => `${phone.disk.documents}/copies/${name}`;

  beforeEach(() => {
    phone = createPhone(os);
    launch();
  });

  it('lists a folder that was never written as empty', async () => {
    expect(await files.list('copies')).toEqual([]);
  });

  it('keeps copies in Documents and exports in the cache', async () => {
    await files.write('copies', 'a.json', ['é', '🍸']);
    await files.write('exports', 'empty.csv', []);
    expect(pathsOnDisk()).toEqual([
      copyPath('a.json'),
      `${phone.disk.caches}/exports/empty.csv`,
    ]);
    expect(await files.list('copies')).toEqual([
      { name: 'a.json', sizeBytes: 6 },
    ]);
  });

  it('stores any text as UTF-8 and reads it back', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.string({ unit: 'binary' })), async rest => {
        const chunks = ['\uFEFF100%41', ...rest];
        const text = chunks.join('');
        await files.write('copies', 'a', chunks);
        expect(phone.disk.files.get(copyPath('a'))).toEqual(Buffer.from(text));
        expect(await files.read('copies', 'a')).toBe(text);
      }),
    );
  });

  it('writes half a surrogate pair as U+FFFD', async () => {
    await files.write('copies', 'a', ['\uDF78\uDF78a\uD83C🍸\uD83C']);
    expect(await files.read('copies', 'a')).toBe('\uFFFD\uFFFDa\uFFFD🍸\uFFFD');
  });

  it('replaces a file of the same name', async () => {
    await files.write('exports', 'a', ['the longer first']);
    await files.write('exports', 'a', ['second']);
    expect(await files.read('exports', 'a')).toBe('second');
  });

  it('keeps overlapping writes apart', async () => {
    await Promise.all([
      files.write('copies', 'a', ['1', '2']),
      files.write('copies', 'b', ['3', '4']),
    ]);
    expect(await files.read('copies', 'a')).toBe('12');
    expect(await files.read('copies', 'b')).toBe('34');
  });

  it('asks for a chunk only once the one before is on disk', async () => {
    let onDisk;
    function* chunks() {
      yield 'first';
      onDisk = [...phone.disk.files.values()].map(String);
      yield 'second';
    }
    await files.write('copies', 'a', chunks());
    expect(onDisk).toEqual(['first']);
  });

  it('rethrows the error that abandons a write, and leaves no file', async () => {
    const abandoned = new Error('The editor opened');
    function* chunks() {
      yield 'first';
      throw abandoned;
    }
    await expect(files.write('copies', 'a', chunks())).rejects.toBe(abandoned);
    expect(pathsOnDisk()).toEqual([]);
  });

  it.each([0, 7])('reports a disk with %i bytes left as full', async free => {
    await files.write('copies', 'a', ['old']);
    phone.disk.setFreeBytes(free);
    await expect(
      files.write('copies', 'a', ['12345', '67890']),
    ).rejects.toMatchObject({ kind: 'storageFull' });
    expect(pathsOnDisk()).toEqual([copyPath('a')]);
    expect(await files.read('copies', 'a')).toBe('old');
  });

  describe.each(['mkdir', 'writeFile', 'appendFile', 'moveFile'])(
    'at %s',
    call => {
      beforeEach(() => files.write('copies', 'old', ['kept']));

      it('leaves nothing of a write that fails', async () => {
        spyOnDisk(call).mockRejectedValueOnce(new Error('EIO'));
        await expect(files.write('copies', 'new', ['x'])).rejects.toMatchObject(
          { kind: 'writeFailed' },
        );
        expect(pathsOnDisk()).toEqual([copyPath('old')]);
      });

      it('hides a killed write, and deletes it at the next launch', async () => {
        await new Promise(onKilled => {
          spyOnDisk(call).mockImplementationOnce(() => {
            onKilled();
            return never();
          });
          files.write('copies', 'killed', ['x']);
        });
        expect(await files.list('copies')).toEqual([
          { name: 'old', sizeBytes: 4 },
        ]);

        launch();
        await files.write('copies', 'new', ['x']);
        expect(pathsOnDisk()).toEqual([copyPath('old'), copyPath('new')]);
      });
    },
  );

  it('removes a file, and succeeds when it is already gone', async () => {
    await files.write('copies', 'a', ['x']);
    await Promise.all([
      files.remove('copies', 'a'),
      files.remove('copies', 'a'),
    ]);
    expect(pathsOnDisk()).toEqual([]);
  });

  it('reports a file that could not be removed', async () => {
    await files.write('copies', 'a', ['x']);
    spyOnDisk('unlink').mockRejectedValueOnce(new Error('EIO'));
    await expect(files.remove('copies', 'a')).rejects.toMatchObject({
      kind: 'writeFailed',
    });
  });

  it('never takes an unreadable folder for an empty one', async () => {
    await files.write('copies', 'a', ['x']);
    spyOnDisk('readDir').mockRejectedValueOnce(new Error('EIO'));
    await expect(files.list('copies')).rejects.toMatchObject({
      kind: 'readFailed',
    });
  });

  it('reports reading a missing file', async () => {
    await expect(files.read('copies', 'a')).rejects.toMatchObject({
      kind: 'readFailed',
    });
  });
});
