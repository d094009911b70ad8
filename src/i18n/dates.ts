import { addDays, splitLocalDateTime } from '@vilacopa/engine/time';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { t } from 'i18next';
import { getLanguage } from './index';

/** Converts `YYYY-MM-DD` to noon on the device, so that formatting never shifts the day. */
export function toDeviceDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function formatDate(date: string, pattern: string): string {
  return format(toDeviceDate(date), pattern, { locale: getLanguage() === 'pt-BR' ? ptBR : enUS });
}

export function formatWeekday(date: string): string {
  const name = formatDate(date, 'EEEE');
  return name.charAt(0).toUpperCase() + name.slice(1, 3);
}

export function formatDayAndMonth(date: string): string {
  return formatDate(date, 'd MMM');
}

export function formatFullDate(date: string): string {
  return formatDate(date, 'd MMM yyyy');
}

/** Uses "Today" and "Tomorrow" if `today` is given. */
export function formatMatchDay(date: string, today?: string): string {
  if (date === today) return t('common.today');
  if (today && date === addDays(today, 1)) return t('common.tomorrow');
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

export function formatKickoff(localKickoff: string, today?: string): string {
  const { date, time } = splitLocalDateTime(localKickoff);
  return `${formatMatchDay(date, today)}, ${time}`;
}
