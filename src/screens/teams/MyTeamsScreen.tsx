import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { Button, EmptyState, ListCard, ListRow } from '@/components/kit';
import { PendingState } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useMyTeams } from '@/queries/teams';

export function MyTeamsScreen({ navigation }: ScreenProps<'MyTeams'>) {
  const { t } = useTranslation();
  const { data: teams, error, refetch } = useMyTeams();
  return (
    <Screen
      title={t('teams.mine')}
      footer={
        <Button
          icon="add"
          label={t('teams.create')}
          onPress={() => navigation.navigate('TeamEditor')}
        />
      }
    >
      {!teams && <PendingState state={{ error, refetch }} />}
      {teams?.length === 0 && (
        <EmptyState icon="shield" title={t('teams.emptyTitle')} message={t('teams.emptyMessage')} />
      )}
      {teams && teams.length > 0 && (
        <ListCard>
          {teams.map((team) => (
            <ListRow
              key={team.id}
              leading={<Crest team={team} size={32} />}
              title={team.name}
              subtitle={t('teams.playerCount', { count: team.players.length })}
              onPress={() => navigation.navigate('TeamEditor', { teamId: team.id })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
