import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {secondsToHours} from 'date-fns/secondsToHours';

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** `parseISO` reads a date without a time as local midnight, so the weekday never shifts. */
export function formatMatchDate(isoDate: string): string {
  return format(parseISO(isoDate), 'EEE, MMM d, yyyy');
}

/** "0:42", "38:12" or "1:02:05". */
export function formatElapsedTime(totalSeconds: number): string {
  const hours = secondsToHours(totalSeconds);
  const minutesAndSeconds = new Date(
    2000,
    0,
    1,
    0,
    0,
    Math.floor(totalSeconds) % 3600,
  );
  return hours > 0
    ? `${hours}:${format(minutesAndSeconds, 'mm:ss')}`
    : format(minutesAndSeconds, 'm:ss');
}

/** "Sep 1". */
export function formatShortDate(isoDate: string): string {
  return format(parseISO(isoDate), 'MMM d');
}
