/** Milliseconds since 1970. */
export type Timestamp = number;

export const DAY_MS = 86_400_000;

export interface Clock {
  now(): Date;
}

/** An edit must win a merge against the record it replaced, even if the clock was set back since. */
export function stampAfter(
  record: { updatedAt: Timestamp } | undefined,
  now: Timestamp,
): Timestamp {
  return record ? Math.max(now, record.updatedAt + 1) : now;
}
