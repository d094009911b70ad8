import { computeDiscipline, isSuspended } from '@vilacopa/engine/discipline';
import { involvesTeam } from '@vilacopa/engine/result';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { Column, Icon, ListCard, ListRow, SectionTitle } from '@/components/kit';
import { joinDetails } from '@/i18n/football';
import { colors } from '@/theme/tokens';
import type { MatchProps } from './match-props';

export function DisciplineCard({ view, match }: MatchProps) {
  const { t } = useTranslation();
  if (match.status === 'finished') return null;

  const rows = view.teams
    .filter(({ id }) => involvesTeam(match, id))
    .flatMap((team) => {
      const statuses = computeDiscipline(view, team.id, match.id);
      return team.players.flatMap((player) => {
        const status = statuses.get(player.id);
        return status && !player.archived ? [{ team, player, status }] : [];
      });
    })
    .sort((left, right) => Number(isSuspended(right.status)) - Number(isSuspended(left.status)));
  if (rows.length === 0) return null;

  return (
    <Column>
      <SectionTitle>{t('match.discipline')}</SectionTitle>
      <ListCard>
        {rows.map(({ team, player, status }) => (
          <ListRow
            key={player.id}
            leading={<Crest team={team} />}
            title={`${player.number} ${player.name}`}
            subtitle={joinDetails(team.shortName, t(`discipline.${status}`))}
            trailing={
              isSuspended(status) ? (
                <Icon name="ban" color={colors.dangerText} />
              ) : (
                <Icon name="warning" color={colors.warning} />
              )
            }
          />
        ))}
      </ListCard>
    </Column>
  );
}
