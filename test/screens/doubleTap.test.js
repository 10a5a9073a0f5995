import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPicker } from '../support/backupText';
import { aBook } from '../support/records';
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
