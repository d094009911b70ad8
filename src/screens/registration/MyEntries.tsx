import { isDrawn } from '@vilacopa/engine/lifecycle';
import { getEntryState, isInDraw } from '@vilacopa/engine/registration';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { EntryBadge } from '@/components/football/StatusBadges';
import { ListCard, ListRow } from '@/components/kit';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { useEntries } from '@/queries/entries';
import { useIsOwner } from '@/runtime/context';

/** A manager's entries, except those that are already playing. */
export function MyEntries({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useIsOwner(view);
  // Not polled after the draw, when every signed-in viewer mounts this component.
  const { data = [] } = useEntries(view.id, {
    enabled: !isOwner,
    ...(isDrawn(view) && { refetchInterval: false }),
  });
  const entries = data.filter((entry) => !isInDraw(entry, view));
  if (isOwner || entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<Crest team={entry.team} />}
          title={entry.team.name}
          subtitle={t('entry.yours')}
          trailing={<EntryBadge state={getEntryState(entry, view)} />}
          onPress={() => navigation.navigate('Entry', { code: view.code, entryId: entry.id })}
        />
      ))}
    </ListCard>
  );
}
