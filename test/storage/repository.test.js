import { emptyBook } from '../../src/core/book/book';
import {
  withoutShift,
  withShift,
  withShiftMoved,
} from '../../src/core/book/changes';
import { blankForm } from '../../src/core/editor/shiftForm';
import { shiftsIn } from '../../src/core/shifts/history';
import { createPagedRepository } from '../../src/core/storage/pagedRepository';
import { createMemoryKeyValue } from '../support/memoryDevices';
import { createMemoryRepository } from '../support/memoryRepository';
import { aBook, aGoal, aShift, bistro, dailyShifts } from '../support/records';

const comparable = book => ({ ...book, history: shiftsIn(book.history) });

describe.each([
  [
    'in-memory',
    (repository = createMemoryRepository()) =>
      () =>
        repository,
  ],
  [
    'paged',
    (store = createMemoryKeyValue()) =>
      () =>
        createPagedRepository(store),
  ],
])('the %s repository', (_, createDevice) => {
  async function afterSaving(...books) {
    const launch = createDevice();
    const repository = launch();
    await repository.load();
    for (const book of books) await repository.save(book);
    return launch();
  }

  test('is null until something is saved', async () => {
    expect(await (await afterSaving()).load()).toBeNull();
  });

  test('gives back every part of the book, by load and by salvage', async () => {
    const book = aBook({
      shifts: [
        ...dailyShifts(450),
        aShift({
          jobId: null,
          note: '"Zoë"\n🌹',
          tipOutRule: { mode: 'percentSales', value: 2.5 },
        }),
      ],
      goals: [aGoal()],
      draft: blankForm('draft', '2027-01-07', bistro, 'Late'),
      entitlement: {
        premium: true,
        productId: 'yearly',
        expiresAt: null,
        lastCheckedAt: '2027-01-01T00:00:00.000Z',
      },
    });
    const repository = await afterSaving(book);
    expect(comparable(await repository.load())).toEqual(comparable(book));
    expect(
      comparable((await repository.salvage(emptyBook('other'))).book),
    ).toEqual(comparable(book));
  });

  test('keeps the last of many edits', async () => {
    const shifts = dailyShifts(401);
    const first = aBook({ shifts });
    const second = withShiftMoved(
      withoutShift(first, shifts[0].id),
      shifts[300].id,
      '2020-02-29',
      5,
    );
    const third = withShift(withShift(second, aShift()), {
      ...shifts[400],
      note: 'edited',
    });
    expect(
      comparable(await (await afterSaving(first, second, third)).load()),
    ).toEqual(comparable(third));
  });

  test('leaves nothing of a longer history behind', async () => {
    const short = aBook({ shifts: dailyShifts(3) });
    expect(
      comparable(
        await (
          await afterSaving(aBook({ shifts: dailyShifts(700) }), short)
        ).load(),
      ),
    ).toEqual(comparable(short));
  });
});

describe('pages', () => {
  let store, repository, book;
  beforeEach(async () => {
    store = createMemoryKeyValue();
    repository = createPagedRepository(store);
    book = aBook({
      shifts: dailyShifts(500),
      draft: blankForm('draft', '2027-01-07', bistro, 'Late'),
    });
    await repository.load();
    await repository.save(book);
  });

  test('a save writes one page and clears the draft in the same call', async () => {
    const setMany = jest.spyOn(store, 'setMany');
    await repository.save(withShift(book, aShift({ id: 'draft' })));
    expect(setMany.mock.calls).toEqual([
      [{ draft: 'null', 'shifts/2': expect.any(String) }],
    ]);
  });

  test.each([
    [
      'a cut page',
      entries => (entries['shifts/1'] = entries['shifts/1'].slice(0, 99)),
      300,
    ],
    [
      'a page of the wrong shape',
      entries => (entries['shifts/1'] = '[[null],[["id",0]]]'),
      300,
    ],
    ['a missing page', entries => delete entries['shifts/0'], 300],
    ['a missing last page', entries => delete entries['shifts/2'], 400],
    ['missing meta', entries => delete entries.meta, 500],
    ['jobs that are no list', entries => (entries.jobs = '{}'), 500],
    ['null settings', entries => (entries.settings = 'null'), 500],
  ])(
    '%s is damage: nothing is overwritten, and the rest can be salvaged',
    async (_, damage, readable) => {
      damage(store.entries);
      const damaged = { ...store.entries };
      await expect(repository.load()).rejects.toMatchObject({
        kind: 'damagedStorage',
      });
      await expect(repository.save(emptyBook('x'))).rejects.toThrow();
      expect(store.entries).toEqual(damaged);

      const salvage = await repository.salvage(emptyBook('x'));
      expect(salvage.rawEntries).toEqual(damaged);
      await repository.save(salvage.book);
      expect((await repository.load()).history.count).toBe(readable);
    },
  );

  test('a newer format is neither opened nor salvaged', async () => {
    store.entries.meta = '{"formatVersion":2}';
    await expect(repository.load()).rejects.toMatchObject({
      kind: 'newerStorage',
    });
    await expect(repository.salvage(emptyBook('x'))).rejects.toMatchObject({
      kind: 'newerStorage',
    });
  });
});
