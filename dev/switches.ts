import { createStore, type StoreApi } from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

export const STORE_MODES = [
  'working',
  'slow',
  'unreachable',
  'refusing',
] as const;
export const AD_MODES = ['working', 'slow', 'failing'] as const;

/** How the stand-ins behave. Kept across reloads. */
export interface Switches {
  clockOffsetMs: number;
  fontScale: number;
  storageFull: boolean;
  storeMode: (typeof STORE_MODES)[number];
  adMode: (typeof AD_MODES)[number];
  subscription: { productId: string; expiresAt: string } | null;
}

const DEFAULTS: Switches = {
  clockOffsetMs: 0,
  fontScale: 1,
  storageFull: false,
  storeMode: 'working',
  adMode: 'working',
  subscription: null,
};

export function createSwitches(storage: StateStorage): StoreApi<Switches> {
  return createStore(
    persist(() => DEFAULTS, {
      name: 'apronbook-dev',
      storage: createJSONStorage(() => storage),
    }),
  );
}
