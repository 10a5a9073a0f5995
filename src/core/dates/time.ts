/** A wall-clock `HH:mm`. */
export type Time = string;

export function isTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function clockFace(time: Time): string {
  return `${Number(time.slice(0, 2)) % 12 || 12}:${time.slice(3)}`;
}

function halfOfDay(time: Time): string {
  return time < '12:00' ? 'AM' : 'PM';
}

/** "4:00 PM". */
export function formatTime(time: Time): string {
  return `${clockFace(time)} ${halfOfDay(time)}`;
}

/** "4 – 10 PM", "11:30 AM – 4 PM". */
export function formatTimeSpan(start: Time, end: Time): string {
  const sameHalf = halfOfDay(start) === halfOfDay(end) && start <= end;
  return `${sameHalf ? clockFace(start) : formatTime(start)} – ${formatTime(end)}`.replace(
    /:00/g,
    '',
  );
}
