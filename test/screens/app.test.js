import { screen } from '@testing-library/react-native';
import * as monthGridModule from '../../src/core/totals/monthGrid';
import { createMemoryRepository } from '../support/memoryRepository';
import { aBook, aGoal, aShift, bistro } from '../support/records';
import {
  press,
  pressEach,
  renderApp,
  resume,
  type,
  wait,
} from '../support/renderApp';

test('Skip creates nothing, and a shift can be logged without a job', async () => {
  const { repository } = await renderApp();
  await type('Job name', 'Half typed');
  await pressEach('Skip', 'Add shift', '5', 'Save');
  expect(
    screen.getByLabelText(/No job, Dinner|No job · Dinner/),
  ).toBeOnTheScreen();
  expect(await repository.load()).toMatchObject({
    jobs: [],
    history: { count: 1 },
  });
});

test('onboarding needs a name and a possible percentage', async () => {
  await renderApp();
  await press('Get started');
  expect(screen.getByText('Give the job a name')).toBeOnTheScreen();
  await type('Job name', 'Bistro');
  await type('Tip out', '101');
  expect(screen.getByText("Tip out can't be more than 100%")).toBeOnTheScreen();
  await pressEach('Fixed', 'Get started');
  expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
});

test('deleting a job says what goes, and keeps its shifts as No job', async () => {
  const { repository } = await renderApp({
    book: aBook({ shifts: [aShift()], goals: [aGoal({ jobId: bistro.id })] }),
  });
  await pressEach(
    /^Job filter/,
    'Bistro',
    'Settings',
    /^Jobs/,
    /^Bistro/,
    'Delete job',
  );
  expect(
    screen.getByText(/1 shift will stay.*1 goal will be deleted/),
  ).toBeOnTheScreen();
  await pressEach('Delete', 'Back', 'Home', 'Job filter, All jobs', 'No job');
  expect(screen.getByTestId('total-net')).toHaveTextContent('$167.00');
  expect((await repository.load()).goals).toEqual([]);
});

test('a job’s new rate and its archiving leave past shifts as they were', async () => {
  await renderApp({ book: aBook({ shifts: [aShift()] }) });
  await pressEach('Settings', /^Jobs/, /^Bistro/);
  await type('Hourly rate', '20');
  await pressEach(
    'Back',
    'Keep editing',
    'Save',
    'Archive Bistro',
    'Back',
    'Home',
  );
  expect(screen.getByTestId('total-net')).toHaveTextContent('$167.00');
  await press('Add shift');
  expect(screen.queryByRole('radio', { name: 'Bistro' })).toBeNull();
  await pressEach('Close', /^Tue, Jan 5/);
  expect(screen.getByRole('radio', { name: 'Bistro' })).toBeChecked();
});

test('today follows the clock across midnight and on resume', async () => {
  const { clock } = await renderApp({ book: aBook() });
  await press('Day');
  clock.set('2027-01-08T00:00');
  await wait(15_000);
  expect(screen.getByLabelText(/^Net income, Fri, Jan 8/)).toBeOnTheScreen();
  clock.set('2027-01-12T09:00');
  await resume();
  expect(screen.getByLabelText(/^Net income, Tue, Jan 12/)).toBeOnTheScreen();
});

test('a failed read leads to recovery, writes nothing, and can be tried again', async () => {
  const repository = createMemoryRepository(aBook({ shifts: [aShift()] }));
  jest.spyOn(repository, 'load').mockRejectedValueOnce(new Error('locked'));
  const save = jest.spyOn(repository, 'save');
  const { files } = await renderApp({ repository });
  await resume();
  await wait(60_000);
  expect(
    screen.getByText('Your records could not be opened'),
  ).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
  expect(files.folders.copies.size).toBe(0);
  await press('Try again');
  expect(screen.getByTestId('total-net')).toHaveTextContent('$167.00');
});

test('a crash in one screen leaves the others usable', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(monthGridModule, 'buildMonthGrid').mockImplementation(() => {
      throw new Error('crash');
    }),
  ];
  await renderApp({ book: aBook() });
  await press('Calendar');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await pressEach('Home', 'Add shift', '2', '0', 'Save');
  expect(screen.getByTestId('total-net')).toHaveTextContent('$19.00');
  spies.forEach(spy => spy.mockRestore());
});

test('a jump in Week view shows a week that lies mostly in the month', async () => {
  await renderApp({ book: aBook() });
  await pressEach(/^Net income/, '2025', 'June 2025');
  expect(
    screen.getByLabelText(/^Net income, Jun 2 – 8, 2025/),
  ).toBeOnTheScreen();
});
