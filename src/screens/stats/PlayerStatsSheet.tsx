import { computeNextMatchDiscipline, listTeamMatches } from '@vilacopa/engine/discipline';
import { formatMatchTime } from '@vilacopa/engine/match';
import type { Player } from '@vilacopa/engine/model';
import { getPlayerTotals } from '@vilacopa/engine/statistics';
import { getTeam } from '@vilacopa/engine/view';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { EventIcon } from '@/components/football/EventIcon';
import { Caption, Card, Column, Notice, Row, Text } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { describeMatch, describeStageAndRound, joinDetails } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';

export const PlayerStatsSheet = withPortal(function PlayerStatsSheet({
  view,
  player,
  onClose,
}: ViewProps & { player: Player; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const team = getTeam(view, player.teamId);
  const totals = getPlayerTotals(view.stats, player.id);
  const discipline = computeNextMatchDiscipline(view, team.id).get(player.id);
  const appearances = listTeamMatches(view, team.id)
    .map((match) => ({
      match,
      events: match.events.filter(
        ({ type, playerId }) => playerId === player.id && type !== 'sub' && type !== 'note',
      ),
    }))
    .filter(({ events }) => events.length > 0);

  function openMatch(matchId: string): void {
    onClose();
    navigation.navigate('Match', { code: view.code, matchId });
  }

  return (
    <Sheet
      title={player.name}
      subtitle={joinDetails(
        t('stats.shirtAndTeam', { number: player.number, team: team.name }),
        t(`position.${player.position}`),
      )}
      leading={<Crest team={team} size={36} />}
      onClose={onClose}
    >
      <Card variant="hero">
        <Row>
          {(['goals', 'yellow', 'red'] as const).map((total) => (
            <Column key={total} gap="none" grow>
              <Text variant="numberLarge" align="center">
                {totals[total]}
              </Text>
              <Caption align="center">{t(`total.${total}`)}</Caption>
            </Column>
          ))}
        </Row>
      </Card>
      {discipline && (
        <Notice
          tone="warning"
          message={t('stats.nextMatch', { status: t(`discipline.${discipline}`) })}
        />
      )}
      {appearances.length === 0 && (
        <Text color="textMuted" align="center">
          {t('stats.noEvents')}
        </Text>
      )}
      {appearances.map(({ match, events }) => (
        <Card key={match.id} onPress={() => openMatch(match.id)}>
          <Caption>{describeStageAndRound(view, match)}</Caption>
          <Text variant="strong">{describeMatch(view, match)}</Text>
          <Row wrap gap="md">
            {events.map((event) => (
              <Row
                key={event.id}
                gap="xs"
                role="img"
                aria-label={`${t(`event.${event.type}`)} ${formatMatchTime(event)}`}
              >
                <EventIcon type={event.type} size={18} />
                <Text variant="number">{formatMatchTime(event)}</Text>
                {event.type === 'own_goal' && <Caption>{t('event.own_goal')}</Caption>}
              </Row>
            ))}
          </Row>
        </Card>
      ))}
    </Sheet>
  );
});
