import fc from 'fast-check';
import { addToDay } from '../../src/core/dates/day';
import { findShift, shiftsIn } from '../../src/core/shifts/history';
import { createPagedRepository } from '../../src/core/storage/pagedRepository';
import { atEveryCall, FAULTS } from '../support/faults';
import { createMemoryKeyValue } from '../support/memoryDevices';
import { aBook, aShift, bar, bistro, dailyShifts } from '../support/records';
import { openStores, settle } from '../support/testServices';

// Just under a full page, so that runs cross onto a second one.
const FIRST_SHIFTS = dailyShifts(198);

const brief = shifts =>
  shifts
    .map(
      ({ id, jobId, date, cashTips }) => `${id} ${jobId} ${date} ${cashTips}`,
    )
    .sort()
    .join('\n');
const briefBook = book =>
  `${book.jobs.map(job => job.id)}\n${brief(shiftsIn(book.history))}`;
const briefModel = model =>
  `${model.jobIds}\n${brief([...model.shifts.values()])}`;
const newModel = () => ({
  shifts: new Map(FIRST_SHIFTS.map(shift => [shift.id, shift])),
  jobIds: [bistro.id, bar.id],
  undo: null,
});

async function seededStore() {
  const store = createMemoryKeyValue();
  const repository = createPagedRepository(store);
  await repository.load();
  await repository.save(aBook({ shifts: FIRST_SHIFTS }));
  return store;
}

const launch = store =>
  openStores({ repository: createPagedRepository(store) });

/** Does one step to the plain model and to the app. Returns the app's promise that it is stored. */
function perform({ kind, pick }, model, { bookStore, book }) {
  const target = [...model.shifts.values()].at(-1 - (pick % 6));
  const date = addToDay('2026-11-20', pick);
  const put = shift =>
    model.shifts.set(shift.id, {
      ...shift,
      jobId: model.jobIds.includes(shift.jobId) ? shift.jobId : null,
    });
  const save = shift => (put(shift), bookStore.saveShift(shift));
  const move = (id, to) => (
    put({ ...model.shifts.get(id), date: to }),
    bookStore.moveShift(id, to)
  );
  const { undo } = model;
  switch (kind) {
    case 'add':
      return save(aShift({ date, jobId: pick % 2 ? bistro.id : bar.id }));
    case 'edit':
      return save({ ...findShift(book().history, target.id), cashTips: pick });
    case 'move':
      model.undo = { moved: target };
      return move(target.id, date);
    case 'delete':
      model.undo = { deleted: target };
      model.shifts.delete(target.id);
      return bookStore.deleteShift(target.id);
    case 'undo':
      model.undo = null;
      return (
        undo &&
        (undo.deleted
          ? save(undo.deleted)
          : move(undo.moved.id, undo.moved.date))
      );
    case 'delete job': {
      const id = model.jobIds.pop();
      model.shifts.forEach(put);
      return id && bookStore.deleteJob(id);
    }
  }
}

const EDITS = ['add', 'add', 'edit', 'move', 'delete', 'undo', 'delete job'];
const step = kinds =>
  fc.record({ kind: fc.constantFrom(...kinds), pick: fc.nat(90) });

test('random edits and relaunches, overlapping slow writes, match a plain model', async () => {
  const steps = fc.array(
    step([
      ...EDITS,
      'pause',
      'pause',
      'one write lands',
      'one write lands',
      'relaunch',
    ]),
    { minLength: 10, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(steps, async script => {
      const store = await seededStore();
      const inFlight = [];
      const slow = {
        ...store,
        setMany: batch =>
          new Promise(resolve =>
            inFlight.push(() => resolve(store.setMany(batch))),
          ),
      };
      const model = newModel();
      let app = await launch(slow);

      async function landOne() {
        await settle();
        expect(inFlight.length).toBeLessThanOrEqual(1);
        inFlight.shift()?.();
        await settle();
      }

      for (const next of [...script, { kind: 'relaunch' }]) {
        if (next.kind === 'pause') await settle();
        else if (next.kind === 'one write lands') await landOne();
        else if (next.kind === 'relaunch') {
          do await landOne();
          while (inFlight.length > 0);
          expect(briefBook(app.book())).toBe(briefModel(model));
          app = await launch(slow);
          expect(briefBook(app.book())).toBe(briefModel(model));
        } else perform(next, model, app);
      }
    }),
    { numRuns: 60 },
  );
});

test.each(FAULTS)(
  'when any one storage call %s, a relaunch finds a whole state with every confirmed save',
  async fault => {
    for (const script of fc.sample(
      fc.array(step(EDITS), { minLength: 10, maxLength: 12 }),
      4,
    )) {
      const struck = await atEveryCall(fault, async injector => {
        const store = await seededStore();
        let model = newModel();
        // The last confirmed state, and every one tried since.
        let acceptable = [briefModel(model)];
        const app = await Promise.race([
          launch(injector.wrap(store)),
          settle(),
        ]);

        for (const next of app?.bookStore.getState().phase === 'ready'
          ? script
          : []) {
          const before = {
            ...model,
            shifts: new Map(model.shifts),
            jobIds: [...model.jobIds],
          };
          const stored = perform(next, model, app);
          const tried = briefModel(model);
          acceptable.push(tried);
          stored?.then(
            () => (acceptable = acceptable.slice(acceptable.indexOf(tried))),
            () => (model = before),
          );
          await settle();
          if (injector.dead) break;
        }
        expect(acceptable).toContain(briefBook((await launch(store)).book()));
      });
      expect(struck).toBeGreaterThan(6);
    }
  },
);
