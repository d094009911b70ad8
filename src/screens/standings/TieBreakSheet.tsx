import { rankGroup, type RankingStep } from '@vilacopa/engine/standings';
import { getTeam } from '@vilacopa/engine/view';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { Badge, Caption, Card, Column, Row, Text } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { joinDetails } from '@/i18n/football';
import type { ViewProps } from '@/navigation/withChampionship';
import type { GroupProps } from './GroupCard';
import { StandingsTable } from './StandingsTable';
import { formatCriterionValue } from './tie-descriptions';

function StepCard({ view, step: { criterion, tiers } }: ViewProps & { step: RankingStep }) {
  const { t } = useTranslation();
  const isDecisive = tiers.length > 1;
  const hasRemainingTie = tiers.some((tier) => tier.length > 1);
  return (
    <Card variant={isDecisive ? 'hero' : 'summary'}>
      <Row>
        <Text grow variant="strong">
          {t(`criterion.${criterion}`)}
        </Text>
        {isDecisive ? (
          <Badge
            tone="success"
            label={t(hasRemainingTie ? 'standings.partlyDecides' : 'standings.decides')}
          />
        ) : (
          <Badge label={t('standings.level')} />
        )}
      </Row>
      {tiers.flat().map(({ teamId, value }) => {
        const team = getTeam(view, teamId);
        return (
          <Row key={teamId}>
            <Crest team={team} size={20} />
            <Text grow>{team.name}</Text>
            <Text variant="number">{formatCriterionValue(criterion, value)}</Text>
          </Row>
        );
      })}
    </Card>
  );
}

export const TieBreakSheet = withPortal(function TieBreakSheet({
  view,
  group,
  mode,
  onClose,
}: GroupProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('standings.whyThisOrder')}
      subtitle={joinDetails(t('standings.group', { letter: group.letter }), t(`standings.${mode}`))}
      onClose={onClose}
    >
      <Caption>{t('standings.criteriaOrder')}</Caption>
      <Column>
        {rankGroup(view, group, mode).steps.map((step, index) => (
          <Fragment key={index}>
            {step.miniTable && (
              <Card variant="detail">
                <StandingsTable
                  title={t('standings.headToHead')}
                  competition={view}
                  rows={step.miniTable}
                  highlightsQualifiers={false}
                />
              </Card>
            )}
            <StepCard view={view} step={step} />
          </Fragment>
        ))}
      </Column>
    </Sheet>
  );
});
