import type { Championship } from '@vilacopa/engine/model';
import { useToday } from '@/hooks/useServerTime';

/** The later of the championship's start date and today. */
export function useEarliestDate({ startDate, timeZone }: Championship): string {
  const today = useToday(timeZone);
  return startDate > today ? startDate : today;
}
