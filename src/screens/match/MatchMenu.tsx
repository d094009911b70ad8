import { buildMatchPath } from '@vilacopa/contract/links';
import { canCancelStart, canRecordWalkover, requiresWinner } from '@vilacopa/engine/match';
import type { AbsentSide } from '@vilacopa/engine/model';
import { involvesTeam, SIDES } from '@vilacopa/engine/result';
import { getTeam } from '@vilacopa/engine/view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { ListCard, ListRow } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { useShareLink } from '@/hooks/useShareLink';
import { describeMatch, joinDetails } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import { useRecordAction } from '@/queries/match-commands';
import { useIsOwner } from '@/runtime/context';
import { KickoffSheet } from '@/screens/schedule/KickoffSheet';
import { AddEventSheet } from './AddEventSheet';
import type { MatchSheetProps } from './match-props';
import { ResultPictureSheet } from './ResultPictureSheet';

type Submenu = 'picture' | 'kickoff' | 'walkover' | 'transcription';

const WalkoverSheet = withPortal(function WalkoverSheet({ view, match, onClose }: MatchSheetProps) {
  const { t } = useTranslation();
  const recordAction = useRecordAction(view.code, match.id);
  const recordWalkover = (absentSide: AbsentSide) =>
    recordAction({ kind: 'recordWalkover', absentSide }) && onClose();
  return (
    <Sheet title={t('walkover.question')} onClose={onClose}>
      <ListCard>
        {SIDES.map((side) => {
          const team = getTeam(view, match[`${side}TeamId`]);
          return (
            <ListRow
              key={side}
              leading={<Crest team={team} />}
              title={team.name}
              subtitle={t('walkover.singleOutcome')}
              onPress={() => recordWalkover(side)}
            />
          );
        })}
        {!requiresWinner(match) && (
          <ListRow
            icon="ban"
            title={t('walkover.both')}
            subtitle={t('walkover.doubleOutcome')}
            onPress={() => recordWalkover('both')}
          />
        )}
      </ListCard>
    </Sheet>
  );
});

const OptionsSheet = withPortal(function OptionsSheet({
  view,
  match,
  onClose,
  onSelect,
}: MatchSheetProps & { onSelect: (submenu: Submenu) => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useIsOwner(view);
  const shareLink = useShareLink();
  const recordAction = useRecordAction(view.code, match.id);
  const teams = view.teams.filter(({ id }) => involvesTeam(match, id));

  function shareMatch(): void {
    onClose();
    shareLink(
      joinDetails(describeMatch(view, match), view.name),
      buildMatchPath(view.code, match.id),
    );
  }

  function openTeam(teamId: string): void {
    onClose();
    navigation.navigate('Team', { code: view.code, teamId });
  }

  return (
    <Sheet title={t('match.options')} onClose={onClose}>
      {isOwner && (
        <ListCard>
          <ListRow
            icon="calendar"
            title={t('schedule.kickoffTitle')}
            onPress={() => onSelect('kickoff')}
          />
          {match.status === 'in_progress' && (
            <ListRow
              icon="paste"
              title={t('pad.transcribe')}
              onPress={() => onSelect('transcription')}
            />
          )}
          {teams.length === SIDES.length && canRecordWalkover(match) && (
            <ListRow
              icon="ban"
              title={t('command.recordWalkover')}
              onPress={() => onSelect('walkover')}
            />
          )}
          {canCancelStart(match) && (
            <ListRow
              icon="undo"
              title={t('command.cancelStart')}
              onPress={() => recordAction({ kind: 'cancelStart' }) && onClose()}
            />
          )}
        </ListCard>
      )}
      <ListCard>
        <ListRow icon="share" title={t('share.link')} onPress={shareMatch} />
        <ListRow icon="image" title={t('share.picture')} onPress={() => onSelect('picture')} />
        {teams.map((team) => (
          <ListRow
            key={team.id}
            leading={<Crest team={team} size={20} />}
            title={team.name}
            onPress={() => openTeam(team.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
});

export function MatchMenu(props: MatchSheetProps) {
  const [submenu, setSubmenu] = useState<Submenu | null>(null);
  switch (submenu) {
    case 'picture':
      return <ResultPictureSheet {...props} />;
    case 'kickoff':
      return <KickoffSheet {...props} />;
    case 'walkover':
      return <WalkoverSheet {...props} />;
    case 'transcription':
      return <AddEventSheet {...props} isTranscription />;
    case null:
      return <OptionsSheet {...props} onSelect={setSubmenu} />;
  }
}
