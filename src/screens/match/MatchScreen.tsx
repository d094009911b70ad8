import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChampionCard } from '@/components/football/HighlightCard';
import { Scoreboard } from '@/components/football/Scoreboard';
import { Column, IconButton } from '@/components/kit';
import { UnavailableScreen } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import { formatKickoff } from '@/i18n/dates';
import { describeStageAndRound, joinDetails } from '@/i18n/football';
import { deferComponent } from '@/navigation/deferred';
import { withChampionship } from '@/navigation/withChampionship';
import { useIsOwner } from '@/runtime/context';
import { ClockButton } from './ClockButton';
import { DisciplineCard } from './DisciplineCard';
import type { MatchProps } from './match-props';
import { ScoreFeedback } from './ScoreFeedback';
import { Timeline } from './Timeline';

const MatchControls = deferComponent('MatchControls');
const MatchMenu = deferComponent('MatchMenu');
const EditEventSheet = deferComponent('EditEventSheet');

function MatchDetail({ view, match }: MatchProps) {
  const { t } = useTranslation();
  const isOwner = useIsOwner(view);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedEventId, setEditedEventId] = useState<string | null>(null);
  const editedEvent = match.events.find(({ id }) => id === editedEventId);
  const isRecording = isOwner && match.status === 'in_progress';

  return (
    <Screen
      hasOwnScroll
      title={describeStageAndRound(view, match)}
      subtitle={
        joinDetails(match.localKickoff && formatKickoff(match.localKickoff), match.venue) ||
        view.name
      }
      actions={
        <IconButton icon="more" label={t('match.options')} onPress={() => setIsMenuOpen(true)} />
      }
      footer={isOwner && <MatchControls view={view} match={match} />}
    >
      <Timeline
        view={view}
        match={match}
        onPressEvent={isRecording ? setEditedEventId : undefined}
        header={
          <Column>
            {match.stage === 'final' && <ChampionCard competition={view} />}
            <Scoreboard competition={view} match={match}>
              <ScoreFeedback view={view} match={match} />
              {isRecording && <ClockButton view={view} match={match} />}
            </Scoreboard>
          </Column>
        }
        footer={<DisciplineCard view={view} match={match} />}
      />
      {isMenuOpen && <MatchMenu view={view} match={match} onClose={() => setIsMenuOpen(false)} />}
      {isRecording && editedEvent && (
        <EditEventSheet
          view={view}
          match={match}
          event={editedEvent}
          onClose={() => setEditedEventId(null)}
        />
      )}
    </Screen>
  );
}

export const MatchScreen = withChampionship<{ matchId: string }>(function MatchRoute({
  view,
  matchId,
}) {
  const match = view.matches.find(({ id }) => id === matchId);
  return match ? (
    <MatchDetail key={match.id} view={view} match={match} />
  ) : (
    <UnavailableScreen reason="match" />
  );
});
