import {
  buildSearchIndex,
  searchShifts,
} from '../../src/core/search/searchShifts';
import { createHistory } from '../../src/core/shifts/history';
import { aShift, bar, bistro, earning } from '../support/records';

const index = buildSearchIndex(
  createHistory([
    aShift({ id: 'party', date: '2027-01-01', note: 'Zoë’s PARTY of 12' }),
    aShift({
      id: 'bar',
      date: '2027-01-02',
      jobId: bar.id,
      cardTips: 110_455,
      note: 'party',
    }),
    earning('2027-01-03', -2500, { id: 'loss', jobId: null }),
  ]),
  [bistro, bar],
);

test.each([
  ["zoe's", ['party']],
  ['Párty', ['bar', 'party']],
  ['party owl', ['bar']],
  ['no job', ['loss']],
  ['12', ['party']],
  ['167', ['party']],
  ['16', []],
  ['$1,104.5', ['bar']],
  ['1104,55', ['bar']],
  ['1104.50', []],
  ['-25', ['loss']],
  ['.*', []],
  ['  ', []],
])('the query %j finds %j', (query, expectedIds) => {
  expect(searchShifts(index, query).shifts.map(shift => shift.id)).toEqual(
    expectedIds,
  );
});

test('the total is the net of the matching shifts only', () => {
  expect(searchShifts(index, 'party').totalNet).toBe(16_700 + 121_155);
});
