import type { EntryWithTeam } from '@vilacopa/contract/schemas';
import { isWithdrawn } from '@vilacopa/engine/registration';
import { t } from 'i18next';

export function describeRejectedEntry(entry: EntryWithTeam): string {
  return isWithdrawn(entry) ? t('entry.withdrawn') : t('entry.rejected', { reason: entry.reason });
}
