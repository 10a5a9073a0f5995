import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPicker } from '../support/backupText';
import { aBook, aShift } from '../support/records';
import { press, pressEach, renderApp } from '../support/renderApp';
import { settle } from '../support/testServices';

async function pressAt(name, pageX, timestamp) {
  fireEvent.press(screen.getByLabelText(name), {
    nativeEvent: { pageX, pageY: 700, timestamp },
  });
  await act(settle);
}

test.each([
  ['at the same position', 305, 200, 'Cash tips'],
  ['at another position', 340, 200, 'Card tips'],
  ['after the double-tap interval', 305, 500, 'Card tips'],
])(
  'Add shift, then Next %s (x %d, %d ms), leaves %s active',
  async (_name, pageX, timestamp, expectedField) => {
    await renderApp({ book: aBook() });
    await pressAt('Add shift', 300, 0);
    await pressAt('Next', pageX, timestamp);
    await press('4');
    expect(screen.getByLabelText(expectedField)).toHaveDisplayValue('4');
  },
);

test('a double tap on Import does not reach Undo', async () => {
  const { repository } = await renderApp({
    book: aBook(),
    picker: createPicker('Date,Cash\n2026-03-01,10'),
  });
  await pressEach('Settings', /^Backup & Export/, /^Import CSV/);
  await pressAt('Import', 340, 0);
  await pressAt('Undo', 340, 200);
  expect((await repository.load()).history.count).toBe(1);
});

test.each([
  ['Hide keypad', []],
  ['Next', ['Next', 'Next', 'Next', 'Next']],
])(
  'a double tap on %s that hides the keypad does not reach Save',
  async (name, earlierKeys) => {
    const { repository } = await renderApp({ book: aBook() });
    await pressEach('Add shift', '4', ...earlierKeys);
    await pressAt(name, 300, 0);
    await pressAt('Save', 300, 150);
    expect((await repository.load()).history.count).toBe(0);
  },
);

test('a double tap on Next skips a field', async () => {
  await renderApp({ book: aBook() });
  await press('Add shift');
  await pressAt('Next', 300, 0);
  await pressAt('Next', 300, 150);
  await press('6');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('6');
});

test.each([
  ['Today', ['Previous']],
  ['Bistro', [/^Job filter/]],
  ['Cancel', [/^Job filter/]],
  ['January 2027', [/^Net income/]],
])(
  'a double tap on %s does not open the shift under it',
  async (name, path) => {
    await renderApp({ book: aBook({ shifts: [aShift()] }) });
    await pressEach(...path);
    await pressAt(name, 60, 0);
    await pressAt(/^Tue, Jan 5/, 60, 150);
    expect(screen.queryByText('Edit shift')).toBeNull();
  },
);
