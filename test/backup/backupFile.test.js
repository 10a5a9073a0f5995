import fc from 'fast-check';
import { mergeWith, replaceWith } from '../../src/core/backup/backup';
import { readBackup } from '../../src/core/backup/readBackup';
import { previewRestore } from '../../src/core/backup/restorePreview';
import { findShift } from '../../src/core/shifts/history';
import { bookArbitrary } from '../support/arbitraries';
import { createBackup, createBackupText } from '../support/backupText';
import {
  aBook,
  aGoal,
  aShift,
  dailyShifts,
  fourYears,
  recordsOf,
} from '../support/records';

const sampleBook = aBook({
  shifts: [aShift({ id: 'first' }), aShift({ id: 'second' })],
  goals: [aGoal()],
});
const sampleText = createBackupText(sampleBook);

function mutateSample(mutate) {
  const file = JSON.parse(sampleText);
  mutate(file);
  return JSON.stringify(file);
}

test('export then Replace returns any book unchanged', () =>
  fc.assert(
    fc.asyncProperty(bookArbitrary, bookArbitrary, async (source, target) => {
      const restored = replaceWith(
        target,
        await readBackup(createBackupText(source)),
      );
      expect(recordsOf(restored)).toEqual(recordsOf(source));
      expect(restored.settings).toEqual(source.settings);
    }),
  ));

test('merging is idempotent', () =>
  fc.assert(
    fc.asyncProperty(bookArbitrary, bookArbitrary, async (source, target) => {
      const backup = await readBackup(createBackupText(source));
      const merged = mergeWith(target, backup);
      expect(recordsOf(mergeWith(merged, backup))).toEqual(recordsOf(merged));
    }),
  ));

test('a backup of several chunks contains every shift', async () => {
  const book = await fourYears();
  const backup = await readBackup(createBackupText(book));
  expect(backup.shifts).toEqual(recordsOf(book).shifts);
});

test.each([
  ['newer', 1, 'file'],
  ['equal', 0, 'phone'],
  ['older', -1, 'phone'],
])('merging a shift whose updatedAt is %s', (_name, offsetMs, expectedNote) => {
  const stored = aShift({ note: 'phone' });
  const backup = createBackup({
    shifts: [
      { ...stored, note: 'file', updatedAt: stored.updatedAt + offsetMs },
    ],
  });
  expect(
    recordsOf(mergeWith(aBook({ shifts: [stored] }), backup)).shifts,
  ).toMatchObject([{ note: expectedNote }]);
});

test('premium, ad consent and lastSnapshotAt never come from a file', async () => {
  const text = mutateSample(file => {
    file.entitlement = { premium: true };
    Object.assign(file.settings, {
      adsConsent: true,
      lastSnapshotAt: file.exportedAt,
    });
  });
  expect(replaceWith(aBook(), await readBackup(text))).toMatchObject({
    entitlement: null,
    settings: { adsConsent: null, lastSnapshotAt: null },
  });
});

test('a shift with an unknown job is restored without a job', async () => {
  const text = mutateSample(file => (file.shifts[0].jobId = 'missing'));
  const { history } = replaceWith(aBook(), await readBackup(text));
  expect(findShift(history, 'first').jobId).toBeNull();
});

test('a leading BOM is accepted', async () => {
  expect(await readBackup(`\uFEFF${sampleText}`)).toEqual(
    await readBackup(sampleText),
  );
});

test('every truncation is rejected', async () => {
  for (let length = 0; length < sampleText.trimEnd().length; length++)
    await expect(readBackup(sampleText.slice(0, length))).rejects.toMatchObject(
      { kind: 'invalidBackup' },
    );
});

test('a mutated backup is rejected or restores data that exports again', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(sampleText.length - 1),
      fc.constantFrom(...'09-e."{[,x', '', 'null'),
      async (index, replacement) => {
        const text =
          sampleText.slice(0, index) +
          replacement +
          sampleText.slice(index + 1);
        const result = await readBackup(text).catch(error => error);
        if (result instanceof Error) {
          expect(result.kind).toBe('invalidBackup');
          return;
        }
        const restored = replaceWith(aBook(), result);
        const exported = await readBackup(createBackupText(restored));
        expect(exported.shifts).toHaveLength(2);
      },
    ),
    { numRuns: 1500 },
  ));

test.each([
  [
    'Made by a newer version of Apronbook',
    mutateSample(file => (file.formatVersion = 2)),
  ],
  [
    'Shift 2 has the same id as an earlier one',
    mutateSample(file => (file.shifts[1].id = 'first')),
  ],
  ['Shift 2 has 31 hours', mutateSample(file => (file.shifts[1].hours = 31))],
  [
    'Shift 1 has no valid cash tips',
    mutateSample(file => (file.shifts[0].cashTips = '40')),
  ],
  ['It has no valid shifts', mutateSample(file => delete file.shifts)],
  [
    'Shift 1 has no valid note',
    sampleText.replace(
      '"note":""',
      `"note":${'['.repeat(50_000)}${']'.repeat(50_000)}`,
    ),
  ],
  ['It was not made by Export backup', 'milk, eggs'],
  ['It is empty', ''],
])('an invalid file is rejected with "%s"', async (message, text) => {
  await expect(readBackup(text)).rejects.toMatchObject({
    title: 'This file is not a valid backup',
    message,
  });
});

test('more than 50,000 shifts are rejected before validation', async () => {
  const text = mutateSample(file => (file.shifts = Array(50_001).fill(0)));
  await expect(readBackup(text)).rejects.toThrow('The limit is 50,000 shifts');
});

describe('the restore preview', () => {
  const [shared, editedOnPhone, editedInFile, onlyOnPhone, onlyInFile] =
    dailyShifts(5);
  const markEdited = shift => ({ ...shift, updatedAt: shift.updatedAt + 1 });
  const book = aBook({
    shifts: [shared, markEdited(editedOnPhone), editedInFile, onlyOnPhone],
  });
  const backup = createBackup({
    shifts: [shared, editedOnPhone, markEdited(editedInFile), onlyInFile],
  });

  test('counts the shifts and edits that Replace discards', () => {
    expect(previewRestore(book, backup, 'replace').warning).toMatch(
      'lose 2 shifts',
    );
  });

  test('counts the shifts that Merge adds and updates', () => {
    expect(previewRestore(book, backup, 'merge').summary).toBe(
      'Adds 1 shift and updates 1',
    );
  });
});
