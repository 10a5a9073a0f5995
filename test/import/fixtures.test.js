import { findJob } from '../../src/core/jobs/job';
import { toDecimal } from '../../src/core/money/money';
import { netOf } from '../../src/core/shifts/shift';
import { importCsv } from '../support/importCsv';
import { fixture } from '../support/records';

const expectations = Object.entries(
  JSON.parse(fixture('import/expected.json')),
);
const ANSWERS = {
  'own-sheet.csv': { roles: { TIPS: 'cardTips' } },
  'ambiguous-dates.csv': { dateOrder: 'dayFirst' },
};

function importFixture(name, options) {
  return importCsv(fixture(`import/${name}`), options);
}

function convertToExpectedShape(shift, jobs) {
  const amounts = ['hourlyRate', 'cashTips', 'cardTips', 'tipOut', 'sales'].map(
    field => [field, toDecimal(shift[field])],
  );
  return {
    ...shift,
    ...Object.fromEntries(amounts),
    net: toDecimal(netOf(shift)),
    job: findJob(jobs, shift.jobId)?.name ?? null,
  };
}

describe.each(expectations.filter(([, expected]) => !expected.refused))(
  '%s',
  (name, expected) => {
    test('yields the expected shifts', async () => {
      const { shifts, jobs } = await importFixture(name, ANSWERS[name]);
      expect(
        shifts.map(shift => convertToExpectedShape(shift, jobs)),
      ).toMatchObject(expected.shifts);
    });

    test(
      expected.asks ? 'is blocked by a question' : 'needs no answers',
      async () => {
        expect('blocker' in (await importFixture(name))).toBe(
          'asks' in expected,
        );
      },
    );

    test('rejects the expected lines', async () => {
      const { rejectedRows } = await importFixture(name, ANSWERS[name]);
      const causes = rejectedRows.map(({ line, cause }) => [
        line,
        cause.toLowerCase().replace(/ \(.*/, ''),
      ]);
      expect(Object.fromEntries(causes)).toEqual(expected.rejectedLines ?? {});
    });

    test('adds nothing the second time', async () => {
      const { book } = await importFixture(name, ANSWERS[name]);
      expect(
        await importFixture(name, { ...ANSWERS[name], book }),
      ).toMatchObject({ shifts: [], jobs: [], likelyDuplicates: [] });
    });
  },
);

test.each(expectations.filter(([, expected]) => expected.refused))(
  '%s is refused',
  async (name, expected) => {
    await expect(importFixture(name)).rejects.toThrow(expected.refused);
  },
);
