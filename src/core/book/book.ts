import type { Entitlement } from '../billing/billing';
import type { Timestamp } from '../dates/clock';
import type { Weekday } from '../dates/day';
import type { ShiftForm } from '../editor/shiftForm';
import type { Goal } from '../goals/goal';
import type { Job } from '../jobs/job';
import { createHistory, type History } from '../shifts/history';

export const MAX_SYMBOL_LENGTH = 4;

export interface Preferences {
  weekStartDay: Weekday;
  currencySymbol: string;
}

export interface Settings extends Preferences {
  lastSnapshotAt: Timestamp | null;
  adsConsent: boolean | null;
}

/** What this installation knows about itself. None of it is ever in a backup. */
export interface Install {
  id: string;
  onboarded: boolean;
  /** Goes up with every change to the records. */
  revision: number;
  /** The revision that the last Replace left. */
  replacedRevision: number | null;
  /** The revision that the latest copy holds. */
  copiedRevision: number | null;
  lastExportAt: Timestamp | null;
  /** When the oldest change that no exported backup holds was made. */
  unexportedSince: Timestamp | null;
}

/** Everything that the app stores, as one immutable value. */
export interface Book {
  history: History;
  jobs: readonly Job[];
  goals: readonly Goal[];
  settings: Settings;
  install: Install;
  draft: ShiftForm | null;
  entitlement: Entitlement | null;
}

export function emptyBook(installId: string): Book {
  return {
    history: createHistory([]),
    jobs: [],
    goals: [],
    settings: {
      weekStartDay: 1,
      currencySymbol: '$',
      lastSnapshotAt: null,
      adsConsent: null,
    },
    install: {
      id: installId,
      onboarded: false,
      revision: 0,
      replacedRevision: null,
      copiedRevision: null,
      lastExportAt: null,
      unexportedSince: null,
    },
    draft: null,
    entitlement: null,
  };
}

export function hasRecords({ history, jobs, goals }: Book): boolean {
  return history.count + jobs.length + goals.length > 0;
}
