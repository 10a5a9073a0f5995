import type { Clock } from '../core/dates/clock';

export const clock: Clock = { now: () => new Date() };
