import type { Competition } from '@vilacopa/engine/model';
import { listMatchDates } from '@vilacopa/engine/schedule';
import { useToday } from '@/hooks/useServerTime';

/** The latest of today, the start date and the dates of the finished matches. */
export function useEarliestDate({ startDate, timeZone, matches }: Competition): string {
  const today = useToday(timeZone);
  const playedDates = listMatchDates(matches.filter(({ status }) => status === 'finished')).filter(
    (date) => date !== null,
  );
  return [today, startDate, ...playedDates].sort().at(-1) ?? today;
}
