import { getPodium } from '@vilacopa/engine/bracket';
import type { Competition, TeamSummary } from '@vilacopa/engine/model';
import { computeTeamRecord } from '@vilacopa/engine/standings';
import { findTeam } from '@vilacopa/engine/view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Column, Icon, Row, Text } from '@/components/kit';
import { Confetti } from '@/motion/Confetti';
import { getTeamPalette } from '@/theme/team-palette';
import { colors } from '@/theme/tokens';
import { Crest } from './Crest';

const MAX_HEADLINE_LENGTH = 15;

interface HighlightCardProps {
  team: TeamSummary;
  label: string;
  title: string;
  subtitle: string;
  borderColor?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function HighlightCard({
  team,
  label,
  title,
  subtitle,
  borderColor,
  onPress,
  children,
}: HighlightCardProps) {
  return (
    <Card
      variant="hero"
      borderColor={borderColor ?? getTeamPalette(team.colour).accent}
      onPress={onPress}
    >
      <Row>
        <Crest team={team} size={56} />
        <Column gap="none" grow>
          <Text variant="overline" color="warning">
            {label}
          </Text>
          <Text variant={title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}>{title}</Text>
          <Caption>{subtitle}</Caption>
        </Column>
        {children}
      </Row>
    </Card>
  );
}

/** Renders nothing until the final is finished. */
export function ChampionCard({
  competition,
  isStatic,
}: {
  competition: Competition;
  isStatic?: boolean;
}) {
  const { t } = useTranslation();
  const champion = findTeam(competition, getPodium(competition.matches).championId);
  if (!champion) return null;

  const { played, lost, goalsFor } = computeTeamRecord(champion.id, competition.matches);
  const subtitle =
    lost === 0
      ? t('bracket.unbeaten', { played })
      : t('bracket.goalsInMatches', { count: goalsFor, played });
  return (
    <HighlightCard
      team={champion}
      label={t('bracket.champion')}
      title={champion.name}
      subtitle={subtitle}
      borderColor={colors.warning}
    >
      <Icon name="trophy" size={34} color={colors.warning} />
      {!isStatic && <Confetti color={champion.colour} />}
    </HighlightCard>
  );
}
