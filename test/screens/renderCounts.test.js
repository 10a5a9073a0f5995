import { screen } from '@testing-library/react-native';
import { StatusBar, Text, View } from 'react-native';
import { addToDay } from '../../src/core/dates/day';
import { aBook, aShift, bar, bistro } from '../support/records';
import { press, pressEach, renderApp } from '../support/renderApp';

const TODAY = '2027-01-07';

/** Two shifts a day back from `TODAY`, each with different figures. */
function createBook(shiftCount) {
  const shifts = Array.from({ length: shiftCount }, (_, index) =>
    aShift({
      date: addToDay(TODAY, -Math.floor(index / 2)),
      jobId: index % 3 === 0 ? bar.id : bistro.id,
      cashTips: 4000 + 137 * index,
    }),
  );
  return aBook({ shifts });
}

async function countRenders(components, action) {
  const spies = components.map(({ prototype }) =>
    jest.spyOn(prototype, 'render'),
  );
  await action();
  const renderCount = spies.reduce(
    (sum, spy) => sum + spy.mock.calls.length,
    0,
  );
  spies.forEach(spy => spy.mockRestore());
  return renderCount;
}

describe.each([200, 5000])('with %i shifts', shiftCount => {
  test.each([
    {
      action: 'a key press',
      setup: ['Add shift', '4'],
      control: '2',
      budget: 8,
    },
    { action: 'Save', setup: ['Add shift', '4'], control: 'Save', budget: 110 },
    {
      action: 'a week step',
      setup: ['Previous'],
      control: 'Previous',
      budget: 105,
    },
    {
      action: 'a month step',
      setup: ['Month', 'Previous'],
      control: 'Previous',
      budget: 125,
    },
    {
      action: 'a filter change',
      setup: [/^Job filter/],
      control: 'Bistro',
      budget: 95,
    },
    {
      action: 'a calendar step',
      setup: [/^Calendar/, 'Previous'],
      control: 'Previous',
      budget: 170,
    },
  ])(
    '$action renders at most $budget views and texts',
    async ({ setup, control, budget }) => {
      await renderApp({ book: createBook(shiftCount) });
      await pressEach(...setup);
      const renderCount = await countRenders([View, Text], () =>
        press(control),
      );
      expect(renderCount).toBeGreaterThan(0);
      expect(renderCount).toBeLessThanOrEqual(budget);
    },
  );
});

test('a period step does not update the status bar', async () => {
  await renderApp({ book: createBook(20) });
  expect(await countRenders([StatusBar], () => press('Previous'))).toBe(0);
});

test('a calendar step reuses the mounted cells', async () => {
  await renderApp({ book: createBook(20) });
  await press('Calendar');
  const cell = screen.getByTestId('day-2027-01-01');
  await press('Previous');
  expect(cell).toHaveProp('testID', 'day-2026-12-01');
});
