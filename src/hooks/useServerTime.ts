import { getLocalDate } from '@vilacopa/engine/time';
import { useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '@/runtime/context';

const MILLISECONDS_PER_MINUTE = 60_000;

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Derives a primitive from the server's time, and re-renders only when that value changes. */
export function useServerTime<Value extends string | number>(
  selectValue: (nowMs: number) => Value,
): Value {
  const runtime = useRuntime();
  return useSyncExternalStore(subscribeToSeconds, () => selectValue(runtime.getServerTime()));
}

export function useCurrentMinute(): Date {
  const epochMinute = useServerTime((nowMs) => Math.floor(nowMs / MILLISECONDS_PER_MINUTE));
  return useMemo(() => new Date(epochMinute * MILLISECONDS_PER_MINUTE), [epochMinute]);
}

export function useToday(timeZone: string): string {
  const now = useCurrentMinute();
  return useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
}
