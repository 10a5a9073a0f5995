export const FAULTS = [
  'fails',
  'lands but reports failure',
  'is killed before',
  'is killed after',
];

/**
 * Wraps devices so that the nth call across all of them meets a fault.
 * After a kill no call runs or settles, as in a dead process.
 */
export function faultAtCall(nth, fault) {
  const state = { calls: 0, struck: false, dead: false, wrap };
  const forever = () => new Promise(() => {});

  async function call(run) {
    if (state.dead) return forever();
    if (++state.calls !== nth) return run();
    state.struck = true;
    state.dead = fault.startsWith('is killed');
    if (fault === 'lands but reports failure' || fault === 'is killed after')
      await run();
    return state.dead ? forever() : Promise.reject(new Error('Injected fault'));
  }

  function wrap(device) {
    const methods = Object.entries(device).filter(
      ([, member]) => typeof member === 'function',
    );
    return Object.fromEntries(
      methods.map(([name, method]) => [
        name,
        (...args) => call(() => method(...args)),
      ]),
    );
  }

  return state;
}

/** Runs a scenario with the fault at the 1st, 2nd, … call, until it is never reached. Returns the runs struck. */
export async function atEveryCall(fault, scenario) {
  for (let nth = 1; ; nth++) {
    const injector = faultAtCall(nth, fault);
    await scenario(injector);
    if (!injector.struck) return nth - 1;
  }
}
