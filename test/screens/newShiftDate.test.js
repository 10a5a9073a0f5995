import { screen } from '@testing-library/react-native';
import { createTestClock } from '../support/memoryDevices';
import { aBook, aShift } from '../support/records';
import { press, pressEach, renderApp, resume } from '../support/renderApp';

const LAST_NIGHT = 'Last night, Thu, Jan 7';

test.each([
  ['no day was tapped', ['Calendar'], LAST_NIGHT],
  ['a month step', ['Calendar', /January 2,/, 'Previous'], LAST_NIGHT],
  ['an edit on Home', [/^Tue, Jan 5/, '9', 'Save', 'Calendar'], LAST_NIGHT],
  ['a tap on a day', ['Calendar', /January 2,/], 'Sat, Jan 2'],
  ['a tap on today', ['Calendar', /January 8,/], 'Today, Jan 8'],
  [
    'a first shift on the tapped day',
    ['Calendar', /January 2,/, 'Add shift', '9', 'Save'],
    'Sat, Jan 2',
  ],
])(
  'the date of Add shift on the calendar at 02:00, after %s',
  async (_name, path, expectedDate) => {
    await renderApp({
      book: aBook({ shifts: [aShift()] }),
      clock: createTestClock('2027-01-08T02:00'),
    });
    await pressEach(...path, 'Add shift');
    expect(screen.getByLabelText(`Date, ${expectedDate}`)).toBeOnTheScreen();
  },
);

test('the selected day is reset on the next working day', async () => {
  const { clock } = await renderApp({ book: aBook() });
  await pressEach('Calendar', /January 2,/);
  clock.advanceDays(1);
  await resume();
  await press('Add shift');
  expect(screen.getByLabelText('Date, Today, Jan 8')).toBeOnTheScreen();
});
