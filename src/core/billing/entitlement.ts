import { DAY_MS, type Timestamp } from '../dates/clock';
import type { Entitlement } from './billing';

const GRACE_PERIOD_MS = 3 * DAY_MS;

/**
 * Whether the cached `entitlement` grants premium at `now`. A reachable store overwrites the
 * cache, so the grace period only takes effect while the store is unreachable or refusing.
 */
export function isEntitled(
  entitlement: Entitlement | null,
  now: Timestamp,
): boolean {
  if (!entitlement?.premium) return false;
  if (entitlement.expiresAt === null) return true;
  return now < Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}
