import { foldText } from '../text/text';
import type { ColumnRole } from './columnRoles';

/** `tips`, `otherTips` and `pay` need the column's values or the user's answer to become a role. */
export type HeaderKind =
  | Exclude<ColumnRole, 'hourlyRate' | 'wages' | 'ignored'>
  | 'tips'
  | 'otherTips'
  | 'pay';

export interface HeaderMatch {
  kind: HeaderKind;
  /** Index of the matching pattern. Lower is more specific. */
  rank: number;
}

const TIPS = '(tips?|gratuity|gratuities)';
const CARD =
  '(cards?|credit|debit|(credit|debit) cards?|cc|c c|charged?|non cash|electronic)';
const TIP_OUT = '(tip(s|ped)? outs?)';
const EARNINGS = '(income|earnings|earned|made|take home)';
const ROLE = '(job|work|store|restaurant|employer|location)';

// Each space matches an optional space in the normalized header.
const PATTERNS: Record<HeaderKind, string[]> = {
  date: [
    '((shift|work|business) )?date( worked| of shift)?',
    '(start|in|entry) date|date time|datum|fecha|data',
  ],
  job: [
    `(job|work place|employer|restaurant)( name)?`,
    `${ROLE}( name| title| location)?|venue|company|place|where`,
    'position|role',
  ],
  shiftType: [
    'shift (type|period|name)|meal( period)?|day part',
    'shift|period|service|type',
  ],
  startTime: [
    '(shift )?(start(ed)?|begin)( time| at| date time)?|(clock(ed)?|time|punch) in( time)?|in time',
    'in|from',
  ],
  endTime: [
    '(shift )?(end(ed)?|finish(ed)?)( time| at| date time)?|(clock(ed)?|time|punch) out( time)?|out time',
    'out|to|until',
  ],
  hours: [
    '(paid|payable) (hours|hrs)',
    'total (hours|hrs)( worked)?',
    '((work(ed)?|shift|number of) )?(hours|hrs)( worked| wkd)?',
    'duration|time worked|(shift )?length|regular hours|h|stunden|horas|heures',
  ],
  overtimeHours: ['(overtime|ot)( hours| hrs)?'],
  minutes: ['(minutes|mins?)( worked)?'],
  unpaidBreak: ['(unpaid )?breaks?( time| minutes| mins?)?'],
  otherTips: [
    `tips? in|auto grat(uity)?|(other|extra) ${TIPS}|(venmo|zelle|paypal|cash app)( ${TIPS})?`,
  ],
  cashTips: [
    `total cash ${TIPS}`,
    `(declared )?cash ${TIPS}( amount| received| declared)?|${TIPS} (in )?cash`,
    'cash',
  ],
  cardTips: [
    `total ${CARD} ${TIPS}`,
    `${CARD} ${TIPS}( amount| received)?|${TIPS} (on |by )?${CARD}`,
    CARD,
  ],
  totalTips: [`(total|gross|all) ${TIPS}|${TIPS} total`],
  tips: [
    `${TIPS}( amount| earned| received| made)?|trinkgeld|propinas?|pourboires?`,
    'amount',
  ],
  tipOut: [
    `total ${TIP_OUT}|${TIP_OUT} total`,
    `${TIP_OUT}( amount| paid)?`,
    'tips? (share|shared|paid out)',
    `.+ ${TIP_OUT}|${TIP_OUT} .+`,
  ],
  sales: [
    '(total )?sales( total| amount)?',
    'net sales',
    'gross sales',
    '.+ sales',
  ],
  pay: [
    '((base|hourly|regular|total) )*(pay|wages?|rate|pay rate|rate of pay)( (per )?(hour|hr|h))?|hourly|per (hour|hr)|base',
  ],
  total: [
    `net( ${EARNINGS}| pay| total)?|take home( pay)?`,
    `((total|daily|shift|grand) )?(${EARNINGS}|total)`,
  ],
  note: ['(shift )?(notes?|comments?|memo|remarks?|description|details)'],
};

const MATCHERS = Object.entries(PATTERNS).flatMap(([kind, patterns]) =>
  patterns.map((pattern, rank) => ({
    kind: kind as HeaderKind,
    rank,
    regex: new RegExp(`^(?:${pattern.replaceAll(' ', ' ?')})$`),
  })),
);

const MAX_HEADER_LENGTH = 60;

/** "Cash_Tips (USD)" becomes "cash tips". */
export function normalizeHeader(header: string): string {
  return foldText(header)
    .replaceAll('%', ' percent ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/ (usd|cad|aud|eur|gbp|chf|dollars) ?$/, '')
    .trim();
}

export function matchHeader(header: string): HeaderMatch | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const fullText = normalizeHeader(header);
  // A ratio such as "Tip out %" or "Tips/Sales" is not an amount.
  if (
    /\b(percent(age)?|pct|ratio)\b|^tips? (per |to )?sales$|out rate$/.test(
      fullText,
    )
  )
    return undefined;
  const withoutParentheses = normalizeHeader(header.replace(/[([].*[)\]]/, ''));
  return (
    MATCHERS.find(({ regex }) => regex.test(fullText)) ??
    MATCHERS.find(({ regex }) => regex.test(withoutParentheses))
  );
}
