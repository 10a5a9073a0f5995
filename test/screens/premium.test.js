import { act, screen } from '@testing-library/react-native';
import { Failure } from '../../src/core/errors/failure';
import { createBilling, PREMIUM_ANSWER } from '../support/billing';
import { createDeferred } from '../support/deferred';
import { aBook, aGoal, aShift, bistro } from '../support/records';
import { press, pressEach, renderApp, type } from '../support/renderApp';

const premiumBilling = createBilling({
  getEntitlement: async () => PREMIUM_ANSWER,
});

test('launch does not wait for the store', async () => {
  await renderApp({
    book: aBook(),
    billing: createBilling({ getEntitlement: () => createDeferred().promise }),
  });
  expect(screen.getByTestId('total-net')).toBeOnTheScreen();
});

test('a purchase that completes after Cancel still unlocks', async () => {
  const purchase = createDeferred();
  await renderApp({
    book: aBook(),
    billing: createBilling({ purchase: () => purchase.promise }),
  });
  await pressEach('Insights', 'See Premium', 'Buy', 'Cancel');
  await act(async () => purchase.resolve(PREMIUM_ANSWER));
  expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
});

test.each([
  ['Home', 1],
  ['Add shift', 0],
])(
  'a store failure after tapping %s shows %d toasts',
  async (control, expectedCount) => {
    const refresh = createDeferred();
    await renderApp({
      book: aBook({ entitlement: PREMIUM_ANSWER }),
      billing: createBilling({ getEntitlement: () => refresh.promise }),
    });
    await press(control);
    await act(async () => refresh.reject(new Failure('storeUnreachable')));
    expect(screen.queryAllByText('The store cannot be reached')).toHaveLength(
      expectedCount,
    );
  },
);

test('Restore purchases in Settings unlocks premium', async () => {
  await renderApp({
    book: aBook(),
    billing: createBilling({ restore: async () => PREMIUM_ANSWER }),
  });
  await pressEach('Settings', /^Restore purchases/);
  expect(screen.getByLabelText('Premium, Active')).toBeOnTheScreen();
});

describe('goals', () => {
  async function openGoals(goals) {
    const { repository } = await renderApp({
      book: aBook({ shifts: [aShift()], goals }),
      billing: premiumBilling,
    });
    await pressEach('Insights', /^Goals/);
    return repository;
  }

  test('a new goal is stored with its period and job', async () => {
    const repository = await openGoals([]);
    await press('Add goal');
    await type('Amount', '500,5');
    await pressEach('Weekly', 'Bistro', 'Save');
    expect((await repository.load()).goals).toMatchObject([
      { amount: 50_050, period: 'week', jobId: bistro.id, active: true },
    ]);
  });

  test('an empty amount is an inline error', async () => {
    await openGoals([]);
    await pressEach('Add goal', 'Save');
    expect(screen.getByText('Amount must be more than 0')).toBeOnTheScreen();
  });

  test('the bar stops at 100 beside the exact percentage', async () => {
    await openGoals([aGoal({ amount: 10_000 })]);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 100,
    });
    expect(screen.getByText('167%')).toBeOnTheScreen();
  });

  test('a goal can be paused', async () => {
    await openGoals([aGoal()]);
    await pressEach(/^Edit/, /^Pause/, 'Save');
    expect(screen.getByText('Paused · $1,000.00')).toBeOnTheScreen();
  });

  test('a late write does not replace the Undo of a deleted goal', async () => {
    const repository = await openGoals([aGoal()]);
    const save = jest
      .spyOn(repository, 'save')
      .mockRejectedValue(new Error('full'));
    await pressEach(/^Edit/, 'Save', /^Edit/, 'Delete goal');
    save.mockRestore();
    await press('Retry');
    expect(screen.getByText('Goal deleted')).toBeOnTheScreen();
  });

  test('a deleted goal returns on Undo', async () => {
    const goal = aGoal();
    const repository = await openGoals([goal]);
    await pressEach(/^Edit/, 'Delete goal');
    expect((await repository.load()).goals).toEqual([]);
    await press('Undo');
    expect((await repository.load()).goals).toEqual([goal]);
  });
});
