import { computeGoalProgress } from '../../src/core/goals/goalProgress';
import { computeAverages } from '../../src/core/insights/averages';
import { describeFinding } from '../../src/core/insights/finding';
import { projectMonthEnd } from '../../src/core/insights/projection';
import { ALL_JOBS, createHistory } from '../../src/core/shifts/history';
import { aGoal, aShift, bar, bistro, earning } from '../support/records';

const OPTIONS = {
  dimension: 'weekday',
  metric: 'perShift',
  jobs: [bistro, bar],
  weekStart: 1,
};
const MONDAY = '2027-01-04';
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

function createShifts(date, nets) {
  return nets.map(net => earning(date, net));
}

describe('projectMonthEnd', () => {
  const threeDays = ['01', '02', '03'].map(day =>
    earning(`2027-04-${day}`, 10_000),
  );
  const getProjectedNet = shifts =>
    projectMonthEnd(createHistory(shifts), ALL_JOBS, '2027-04-10').projectedNet;

  test('scales the net so far to the whole month', () => {
    expect(getProjectedNet([...threeDays, earning('2027-04-10', 20_000)])).toBe(
      150_000,
    );
  });

  test('ignores shifts after today', () => {
    expect(getProjectedNet([...threeDays, earning('2027-04-11', 20_000)])).toBe(
      90_000,
    );
  });

  test('needs three distinct days, not three shifts', () => {
    expect(
      getProjectedNet([...threeDays.slice(1), earning('2027-04-03', 100)]),
    ).toBeNull();
  });
});

describe('computeAverages', () => {
  test('orders weekdays from the week start', () => {
    const labels = computeAverages([], { ...OPTIONS, weekStart: 3 }).map(
      category => category.shortLabel,
    );
    expect(labels).toEqual(['Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue']);
  });

  test.each([
    ['perShift', { average: 9000, shiftCount: 2 }],
    ['perHour', { average: 2000, shiftCount: 1 }],
  ])('%s with one shift that has no hours gives %j', (metric, expected) => {
    const shifts = [
      earning(MONDAY, 12_000, { hours: 6 }),
      earning(MONDAY, 6000, { hours: 0 }),
    ];
    expect(computeAverages(shifts, { ...OPTIONS, metric })[0]).toMatchObject(
      expected,
    );
  });

  test('lists only the jobs that have shifts, including No job', () => {
    const averages = computeAverages([aShift(), aShift({ jobId: null })], {
      ...OPTIONS,
      dimension: 'job',
    });
    expect(averages.map(category => category.label)).toEqual([
      'Bistro',
      'No job',
    ]);
  });
});

describe('describeFinding', () => {
  const mondays = createShifts(MONDAY, [100, 200, 300]);
  const getFinding = shifts =>
    describeFinding(
      computeAverages([...mondays, ...shifts], OPTIONS),
      OPTIONS,
      '$',
    );

  test('does not rank a category of two shifts', () => {
    expect(
      getFinding([
        ...createShifts(FRIDAY, [500, 500, 500]),
        ...createShifts(SATURDAY, [900, 900]),
      ]),
    ).toEqual({
      leaderId: 'Friday',
      headline: 'Fridays pay best:',
      detail:
        '$5.00 a shift, over 3 shifts. Saturday has too few shifts to rank.',
    });
  });

  test('names no leader without a second category', () => {
    expect(getFinding([])).toMatchObject({
      leaderId: null,
      headline: 'Too early to compare.',
    });
  });

  test('names no leader for a tie', () => {
    expect(getFinding(createShifts(FRIDAY, [200, 200, 200]))).toMatchObject({
      leaderId: null,
      headline: 'Monday and Friday are tied:',
    });
  });
});

describe('computeGoalProgress', () => {
  const history = createHistory([
    earning('2027-01-03', 10_000),
    earning(MONDAY, 20_000),
    earning(MONDAY, 30_000, { jobId: bar.id }),
  ]);
  const getProgress = (fields, weekStart = 1) =>
    computeGoalProgress(aGoal(fields), history, FRIDAY, weekStart);

  test('estimates the remaining shifts from the recent average', () => {
    expect(getProgress({ amount: 105_000 })).toEqual({
      net: 60_000,
      percent: 57,
      remaining: 45_000,
      remainingShiftCount: 3,
    });
  });

  test('reports the exact percentage of an exceeded goal', () => {
    expect(getProgress({ amount: 40_000 })).toMatchObject({
      percent: 150,
      remaining: 0,
    });
  });

  test('counts only the job of the goal', () => {
    expect(getProgress({ jobId: bar.id }).net).toBe(30_000);
  });

  test.each([
    [0, 60_000],
    [1, 50_000],
  ])('a weekly goal follows week start %d', (weekStart, expectedNet) => {
    expect(getProgress({ period: 'week' }, weekStart).net).toBe(expectedNet);
  });
});
