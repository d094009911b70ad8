import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Text } from '@/components/kit';
import type { ViewProps } from '@/navigation/withChampionship';

export function CapacityCard({
  view: { teams, teamCount },
  children,
}: ViewProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card variant="hero">
      <Row gap="md">
        <Text variant="score">{`${teams.length}/${teamCount}`}</Text>
        <Text grow variant="heading" color="textMuted">
          {t('registrations.teamsApproved')}
        </Text>
      </Row>
      <ProgressBar fraction={teams.length / teamCount} />
      {children}
    </Card>
  );
}
