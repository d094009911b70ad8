/** Returns the `YYYY-MM-DD` calendar date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | number | string, timeZone: string): string {
  // The `en-US` pattern is the same on every ICU version, and needs no `formatToParts` on Hermes.
  const [month, day, year] = new Date(instant)
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Splits `YYYY-MM-DDTHH:mm` into its date and its time. */
export function splitLocalDateTime(localDateTime: string): { date: string; time: string } {
  return { date: localDateTime.slice(0, 10), time: localDateTime.slice(11, 16) };
}

const MILLISECONDS_PER_DAY = 86_400_000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
