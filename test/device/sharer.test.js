import { createPhone } from './fakes/phone';

const NAME = 'Café #1 100%.txt';
const SHEET = { via: 'shareSheet' };
const FILE = { ...SHEET, name: NAME };
const SAVED = { via: 'saveDialog', name: NAME, mimeType: 'application/json' };

describe.each([
  ['ios', 'csv', FILE, 'done', 'cancelled'],
  ['ios', 'pdf', FILE, 'done', 'cancelled'],
  ['ios', 'backup', FILE, 'done', 'cancelled'],
  ['ios', 'text', SHEET, 'done', 'cancelled'],
  ['android', 'csv', { ...FILE, mimeType: 'text/csv' }, 'unknown', 'unknown'],
  [
    'android',
    'pdf',
    { ...FILE, mimeType: 'application/pdf' },
    'unknown',
    'unknown',
  ],
  ['android', 'backup', SAVED, 'done', 'cancelled'],
  ['android', 'text', SHEET, 'unknown', 'unknown'],
])('on %s, sharing %s', (os, kind, delivery, whenSent, whenCancelled) => {
  it(`delivers it and reports ${whenSent}`, async () => {
    const { user, share } = await prepare(os, kind, 'accept');
    expect(await share()).toBe(whenSent);
    expect(user.received).toEqual([{ ...delivery, text: 'net €167' }]);
  });

  it(`reports a cancel as ${whenCancelled}`, async () => {
    const { share } = await prepare(os, kind, 'cancel');
    expect(await share()).toBe(whenCancelled);
  });

  it('reports an error from the system', async () => {
    const { share } = await prepare(os, kind, 'fail');
    await expect(share()).rejects.toMatchObject({ kind: 'shareFailed' });
  });
});

it.each(['csv', 'backup'])(
  'ignores a second tap on %s on Android',
  async kind => {
    const { share } = await prepare('android', kind, 'wait');
    share();
    expect(await share()).toBe('cancelled');
  },
);

it('shares again on iOS after a sheet that never answered', async () => {
  const { user, share } = await prepare('ios', 'backup', 'wait');
  share();
  user.answer = 'accept';
  expect(await share()).toBe('done');
});

async function prepare(os, kind, answer) {
  const { user, launch } = createPhone(os);
  launch();
  const { createFileStore } = require('../../src/device/fileStore');
  const { sharer } = require('../../src/device/sharer');
  await createFileStore().write('exports', NAME, ['net €167']);
  user.answer = answer;
  const share = () =>
    kind === 'text'
      ? sharer.shareText('net €167')
      : sharer.shareFile(NAME, kind);
  return { user, share };
}
