import { screen } from '@testing-library/react-native';
import { shiftsIn } from '../../src/core/shifts/history';
import { aBook, aShift, bar } from '../support/records';
import {
  pick,
  press,
  pressEach,
  renderApp,
  resume,
  type,
  wait,
} from '../support/renderApp';

const stored = async ({ repository }) =>
  shiftsIn((await repository.load()).history);

test('Save leaves at once, and the toast waits for the write', async () => {
  const { repository } = await renderApp({ book: aBook() });
  await pressEach('Add shift', '4', '0');
  let land;
  jest
    .spyOn(repository, 'save')
    .mockImplementation(() => new Promise(resolve => (land = resolve)));
  await press('Save');
  expect(screen.getByTestId('total-net')).toHaveTextContent('$38.00');
  expect(screen.queryByText('Shift saved')).toBeNull();
  land();
  await wait(0);
  expect(screen.getByText('Shift saved')).toBeOnTheScreen();
});

test.each([
  ['a tap', () => press('Retry')],
  ['resume', resume],
  ['a timer', () => wait(15_000)],
  ['the next change', () => pressEach('Settings', 'Sunday')],
])(
  'a failed write shows a lasting notice and is retried on %s',
  async (_, retry) => {
    const services = await renderApp({ book: aBook() });
    const save = jest
      .spyOn(services.repository, 'save')
      .mockRejectedValue(new Error('full'));
    await pressEach('Add shift', '4', 'Save');
    await wait(60_000);
    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
    save.mockRestore();
    await retry();
    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
    expect(await stored(services)).toMatchObject([{ cashTips: 400 }]);
  },
);

test('Move keeps the other edits unsaved, and its Undo brings the date back in the open editor', async () => {
  const services = await renderApp({ book: aBook({ shifts: [aShift()] }) });
  await pressEach(/^Tue, Jan 5/, '9', 'Move to date');
  await pick(services, '2026-11-02');
  expect(await stored(services)).toMatchObject([
    { date: '2026-11-02', cashTips: 4000 },
  ]);
  expect(screen.getByLabelText('Date, Mon, Nov 2, 2026')).toBeOnTheScreen();
  await pressEach('Undo', 'Save');
  expect(await stored(services)).toMatchObject([
    { date: '2027-01-05', cashTips: 900 },
  ]);
});

test('an error disables Save, and a large tip out only warns', async () => {
  await renderApp({ book: aBook() });
  await press('Add shift');
  await type('Hours', '25');
  expect(screen.getByText("Hours can't be more than 24")).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
  await type('Hours', '1.5');
  await type('Tip out', '30');
  expect(screen.getByText('1 h 30 min')).toBeOnTheScreen();
  expect(
    screen.getByText('Tip out is more than tips and wages together'),
  ).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByTestId('total-net')).toHaveTextContent('−$12.00');
});

test('a draft exists only while something is changed', async () => {
  const { repository } = await renderApp({ book: aBook() });
  await pressEach('Add shift', 'Next');
  expect((await repository.load()).draft).toBeNull();
  await press('7');
  expect((await repository.load()).draft.text.cardTips).toBe('7');
  await pressEach('Backspace', 'Close');
  expect((await repository.load()).draft).toBeNull();
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('a late write does not replace the Undo of a later delete', async () => {
  const { repository } = await renderApp({ book: aBook() });
  const save = jest
    .spyOn(repository, 'save')
    .mockRejectedValue(new Error('full'));
  await pressEach('Add shift', '4', 'Save', /^Thu, Jan 7/, 'Delete', 'Delete');
  save.mockRestore();
  await press('Retry');
  expect(screen.getByText('Shift deleted')).toBeOnTheScreen();
});

test.each([
  ['Shift saved', ['Add shift', '4', 'Save']],
  ['Job saved', ['Settings', /^Jobs/, /^Bistro/, 'Save', 'Back', 'Home']],
])(
  'a late write does not show %j while the next shift is entered',
  async (toastTitle, path) => {
    const { repository } = await renderApp({ book: aBook() });
    const save = jest
      .spyOn(repository, 'save')
      .mockRejectedValue(new Error('full'));
    await pressEach(...path, 'Add shift');
    save.mockRestore();
    await press('5');
    expect(screen.queryByText(toastTitle)).toBeNull();
  },
);

test('Move offers Undo while its write is failing', async () => {
  const services = await renderApp({ book: aBook({ shifts: [aShift()] }) });
  jest.spyOn(services.repository, 'save').mockRejectedValue(new Error('full'));
  await pressEach(/^Tue, Jan 5/, 'Move to date');
  await pick(services, '2027-01-06');
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('Move to the stored date reverts an unsaved date', async () => {
  const services = await renderApp({ book: aBook({ shifts: [aShift()] }) });
  await pressEach(/^Tue, Jan 5/, /^Date/);
  await pick(services, '2027-01-03');
  await press('Move to date');
  await pick(services, '2027-01-05');
  expect(screen.getByLabelText('Date, Tue, Jan 5')).toBeOnTheScreen();
});

test.each([
  ['a predicted type follows the job', ['Add shift'], 'Lunch'],
  ['a picked type stays', ['Add shift', 'Other'], 'Other'],
  ['the type of a usual shift stays', [/^Log your usual/], 'Late'],
  ['a stored type stays', ['Previous', /^Thu, Dec 31/], 'Late'],
])('on a job change, %s', async (_name, path, expectedType) => {
  const lateAtBar = { jobId: bar.id, shiftType: 'Late' };
  const shifts = [
    aShift({ ...lateAtBar, date: '2026-12-24' }),
    aShift({ ...lateAtBar, date: '2026-12-31' }),
    aShift({ shiftType: 'Lunch' }),
  ];
  await renderApp({ book: aBook({ shifts }) });
  await pressEach(...path, 'Bistro');
  expect(screen.getByLabelText(expectedType)).toBeChecked();
});
