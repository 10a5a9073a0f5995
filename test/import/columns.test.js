import { importCsv } from '../support/importCsv';

const PAY_QUESTION = ['hourlyRate', 'wages', 'ignored'];

/** Prefixes a date column to `header` and `rows`. */
function createCsv(header, ...rows) {
  return [
    `Date,${header}`,
    ...rows.map((row, index) => `2026-03-0${index + 1},${row}`),
  ].join('\n');
}

test.each([
  ['CASH_TIPS', 'cashTips'],
  ['Tips (Cash)', 'cashTips'],
  ['CC Tips ($)', 'cardTips'],
  ['creditCardTips', 'cardTips'],
  ['Tip-Out', 'tipOut'],
  ['Hrs Worked', 'hours'],
  ['Clock In', 'startTime'],
  ['Employer', 'job'],
  ['Net Sales', 'sales'],
  ['Tip Out %', 'ignored'],
  ['Tips/Sales', 'ignored'],
  ['Tips per hour', 'ignored'],
])('the header %j has the role %s', async (header, expectedRole) => {
  expect(
    (await importCsv(createCsv(`${header},Total tips`, '5,5'))).roles[1],
  ).toBe(expectedRole);
});

test.each([
  [
    'equals total ÷ hours',
    'ignored',
    ['Hourly,Hours,Cash,Total', '30,5,100,150', '25,8,120,200'],
  ],
  [
    'equals tips ÷ hours',
    'ignored',
    ['Hourly,Hours,Cash', '20,5,100', '15,8,120'],
  ],
  [
    'is tips ÷ hours plus a constant',
    PAY_QUESTION,
    ['Hourly,Hours,Cash', '22.13,5,100', '17.13,8,120'],
  ],
  [
    'never repeats',
    PAY_QUESTION,
    ['Rate,Hours,Cash', '31,5,10', '18,5,10', '27,5,10', '44,5,10'],
  ],
  [
    'is tips ÷ hours without cents',
    'ignored',
    ['Hourly,Hours,Cash', '$31,6,183', '$23,5.5,125'],
  ],
  [
    'repeats only where the hours repeat',
    PAY_QUESTION,
    ['Hourly Pay,Hours,Cash', '42,6,180', '42,6,125', '35,5,125'],
  ],
  [
    'is a constant rate',
    'hourlyRate',
    ['Hourly,Hours,Cash', '12,5,100', '12,8,120'],
  ],
  [
    'is a wage that equals tips ÷ hours once',
    'hourlyRate',
    ['Wage,Hours,Cash', '10,5,50'],
  ],
  [
    'is proportional to hours',
    'wages',
    ['Wage,Hours,Cash', '60,5,100', '96,8,120'],
  ],
  [
    'is the total minus tips',
    'wages',
    ['Pay,Hours,Cash,Total', '60,5,100,160'],
  ],
  [
    'is wages plus tips',
    'ignored',
    ['Total Pay,Rate,Hours,Cash', '160,12,5,100', '216,12,8,120'],
  ],
  ['has an ambiguous name', PAY_QUESTION, ['Pay,Hours,Cash', '60,5,100']],
])('a pay column that %s is %j', async (_name, expectedRole, lines) => {
  expect((await importCsv(createCsv(...lines))).roles[1]).toEqual(expectedRole);
});

test.each([
  [
    'card tips from total and cash',
    ['Total Tips,Cash Tips', '100,30'],
    { cashTips: 3000, cardTips: 7000 },
  ],
  [
    'no tips twice from a total',
    ['Tips,Cash,Card', '100,30,70'],
    { cashTips: 3000, cardTips: 7000 },
  ],
  [
    'the sum of partial tip outs',
    ['Cash,Bar tip out,Busser tip out', '90,5,7'],
    { tipOut: 1200 },
  ],
  [
    'only the total of partial tip outs',
    ['Cash,Bar tip out,Total tip out', '90,5,12'],
    { tipOut: 1200 },
  ],
  [
    'a tip out written as a deduction',
    ['Cash,Tip out', '90,($5.00)'],
    { tipOut: 500 },
  ],
  [
    'only the total of partial card tips',
    ['Credit Tips,Debit Tips,Total Card Tips', '100,40,140'],
    { cardTips: 14_000 },
  ],
  ['hours plus minutes', ['Hours,Minutes', '6,30'], { hours: 6.5 }],
  [
    'hours once when minutes repeat them',
    ['Hours,Minutes', '6.5,390'],
    { hours: 6.5 },
  ],
  [
    'hours plus minutes with a unit',
    ['Hours,Minutes', '6,30 min'],
    { hours: 6.5 },
  ],
  ['hours from minutes alone', ['Minutes,Cash', '390,'], { hours: 6.5 }],
  ['hours from a time span', ['Hours', '4pm - 10:30pm'], { hours: 6.5 }],
  [
    'the rate from wages and hours',
    ['Hours,Wages', '5,62.50'],
    { hourlyRate: 1250 },
  ],
  [
    'hours but no times without AM or PM',
    ['Start,End', '4:00,10:30'],
    { hours: 6.5, startTime: null },
  ],
  [
    'hours across midnight on a 24-hour clock',
    ['Start,End', '20:00,2:00'],
    { hours: 6, endTime: '02:00' },
  ],
])('a row yields %s', async (_name, lines, expectedShift) => {
  expect((await importCsv(createCsv(...lines))).shifts).toMatchObject([
    expectedShift,
  ]);
});

test.each([
  ['Times need AM or PM (10:00 to 2:00)', ['Start,End', '10:00,2:00']],
  ['It is a total, not a shift', ['Job,Cash', 'Week total,500']],
  ['Cash tips is negative (-5)', ['Cash', '-5']],
  ['Wages without hours (60.00)', ['Hours,Hourly rate,Wages', ',12,60']],
  ['More cells than the header has', ['Cash,Card', '1,104.10,20']],
  [
    'Tips are not split into cash and card (100.00)',
    ['Tips,Cash,Card', '100,,'],
  ],
  [
    'It has a note of more than 500 characters',
    ['Cash,Note', `5,${'x'.repeat(501)}`],
  ],
  ['It has more than 9,999,999.99 as cash tips', ['Cash', '10000000']],
])('a row is rejected with %j', async (cause, lines) => {
  expect((await importCsv(createCsv(...lines))).rejectedRows).toEqual([
    { line: 2, cause },
  ]);
});

test('a start timestamp supplies the date', async () => {
  const { shifts } = await importCsv(
    'Clock in,Clock out,Cash\n2026-03-04 20:00,2026-03-05 02:00,50',
  );
  expect(shifts).toMatchObject([
    { date: '2026-03-04', startTime: '20:00', hours: 6 },
  ]);
});

test('a file without a header is imported once its columns are assigned', async () => {
  const { shifts } = await importCsv('2026-03-04;50\n2026-03-05;60', {
    roles: { 'Column 2': 'cashTips' },
  });
  expect(shifts.map(shift => shift.cashTips)).toEqual([5000, 6000]);
});

test.each([
  [
    ['Net Tips,Hours', '120,6'],
    ['cashTips', 'cardTips', 'ignored'],
  ],
  [
    ['Take Home,Hours', '120,6'],
    ['cashTips', 'cardTips', 'total'],
  ],
  [
    ['Out,Cash', '20,90'],
    ['tipOut', 'endTime'],
  ],
  [
    ['Total Tips,Card,Tip Out', '120,140,20'],
    ['totalTips', 'ignored'],
  ],
])(
  'the first column of %j is a question',
  async (lines, expectedCandidates) => {
    expect((await importCsv(createCsv(...lines))).roles[1]).toEqual(
      expectedCandidates,
    );
  },
);

test('running totals are not imported', async () => {
  const { roles } = await importCsv(
    createCsv('Hours,Total Hours,Cash,Total Tips', '6,6,40,40', '5,11,20,60'),
  );
  expect(roles).toEqual(['date', 'hours', 'ignored', 'cashTips', 'ignored']);
});

test('of two unnamed date columns, the more varied one is the date', async () => {
  const { roles } = await importCsv(
    'Week Ending,Day,Cash\n3/15/26,3/13/26,10\n3/15/26,3/14/26,20',
  );
  expect(roles).toEqual(['ignored', 'date', 'cashTips']);
});

test.each([
  [
    'Break',
    'unpaidBreak',
    ['Start,End,Break', '16:00,23:00,30'],
    { hours: 6.5 },
  ],
  [
    'Break',
    'unpaidBreak',
    ['Start,End,Break', '16:00,23:00,0:30'],
    { hours: 6.5 },
  ],
  [
    'OT Hours',
    'overtimeHours',
    ['Regular Hours,OT Hours', '8,1.5'],
    { hours: 9.5 },
  ],
  ['Venmo', 'cashTips', ['Cash,Venmo', '40,15'], { cashTips: 5500 }],
])(
  '%s answered as %s in %j yields %j',
  async (header, role, lines, expectedShift) => {
    const { shifts } = await importCsv(createCsv(...lines), {
      roles: { [header]: role },
    });
    expect(shifts).toMatchObject([expectedShift]);
  },
);

test.each([
  ['15', ['cashTips', 'cardTips', 'ignored']],
  ['0.00', 'ignored'],
])('a Venmo column holding %s is %j', async (amount, expectedRole) => {
  expect(
    (await importCsv(createCsv('Venmo,Cash', `${amount},40`))).roles[1],
  ).toEqual(expectedRole);
});
