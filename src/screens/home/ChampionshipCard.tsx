import type { ChampionshipListItem } from '@vilacopa/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Crest } from '@/components/football/Crest';
import { ChampionshipBadge, MatchBadge } from '@/components/football/StatusBadges';
import { Caption, Card, Column, Icon, ProgressBar, Row, Text } from '@/components/kit';
import { useToday } from '@/hooks/useServerTime';
import { formatDayAndMonth, formatKickoff } from '@/i18n/dates';
import { joinDetails } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import { colors, radii, spacing } from '@/theme/tokens';

function FeaturedMatch({ featuredMatch: match, halfMinutes, timeZone }: ChampionshipListItem) {
  const { t } = useTranslation();
  const today = useToday(timeZone);
  if (!match) return null;
  const isLive = match.status === 'in_progress';
  return (
    <Row wrap style={[styles.match, isLive && styles.liveMatch]}>
      <Row>
        <Crest team={match.homeTeam} size={22} />
        <Text variant="strong">{match.homeTeam.shortName}</Text>
        {isLive ? (
          <Text variant="numberLarge">{`${match.homeGoals} – ${match.awayGoals}`}</Text>
        ) : (
          <Caption>{t('match.versus')}</Caption>
        )}
        <Text variant="strong">{match.awayTeam.shortName}</Text>
        <Crest team={match.awayTeam} size={22} />
      </Row>
      {isLive ? (
        <MatchBadge match={match} halfMinutes={halfMinutes} />
      ) : (
        <Caption>{match.localKickoff && formatKickoff(match.localKickoff, today)}</Caption>
      )}
    </Row>
  );
}

export function ChampionshipCard({
  championship,
  children,
}: {
  championship: ChampionshipListItem;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const {
    code,
    name,
    city,
    status,
    teamCount,
    approvedCount,
    regDeadline,
    champion,
    liveMatchCount,
  } = championship;
  const isRegistering = status === 'registration';
  return (
    <Card onPress={() => navigation.navigate('Championship', { code })}>
      <Row>
        <Column gap="none" grow>
          <Text variant="heading">{name}</Text>
          <Caption>
            {joinDetails(
              city,
              isRegistering
                ? t('home.closesOn', { date: formatDayAndMonth(regDeadline) })
                : t('teams.count', { count: teamCount }),
            )}
          </Caption>
        </Column>
        <ChampionshipBadge status={status} />
      </Row>
      {isRegistering && (
        <>
          <ProgressBar fraction={approvedCount / teamCount} />
          <Caption>{`${approvedCount}/${teamCount} ${t('registrations.teamsApproved')}`}</Caption>
        </>
      )}
      <FeaturedMatch {...championship} />
      {liveMatchCount > 1 && (
        <Caption color="liveText">{t('home.moreLive', { count: liveMatchCount - 1 })}</Caption>
      )}
      {champion && (
        <Row>
          <Icon name="trophy" size={18} color={colors.warning} />
          <Text variant="strong">{champion.name}</Text>
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  match: { justifyContent: 'space-between' },
  liveMatch: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.surfaceRaised },
});
