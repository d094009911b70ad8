import { formatMatchTime, getPlayerMatchState, parseMatchTime } from '@vilacopa/engine/match';
import type { EventType, Player } from '@vilacopa/engine/model';
import { getOppositeSide, getSide } from '@vilacopa/engine/result';
import { getTeam } from '@vilacopa/engine/view';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { Button, showToast } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { useRecordAction } from '@/queries/match-commands';
import type { MatchSheetProps } from './match-props';
import { MinuteStepper, useInitialClockTime } from './MinuteStepper';
import { ShirtGrid } from './ShirtGrid';

export interface QuickEvent {
  type: Exclude<EventType, 'note'>;
  teamId: string;
}

/** Records an event as soon as its shirt, or both shirts of a substitution, are tapped. */
export const QuickEventSheet = withPortal(function QuickEventSheet({
  view,
  match,
  initialEvent,
  onClose,
}: MatchSheetProps & { initialEvent: QuickEvent }) {
  const { t } = useTranslation();
  const recordAction = useRecordAction(view.code, match.id);
  const [{ type, teamId }, setEvent] = useState(initialEvent);
  const [timeText, setTimeText] = useState(formatMatchTime(useInitialClockTime({ view, match })));
  const [playerOff, setPlayerOff] = useState<Player | null>(null);
  // A double tap can arrive before the sheet unmounts.
  const isRecorded = useRef(false);
  const team = getTeam(view, teamId);
  const opponent = getTeam(view, match[`${getOppositeSide(getSide(match, teamId))}TeamId`]);

  function recordEvent(player: Player | null, playerIn?: Player): void {
    const time = parseMatchTime(timeText);
    if (!time) return showToast(t('eventForm.minuteInvalid'), 'danger');
    if (
      isRecorded.current ||
      !recordAction({
        kind: 'addEvent',
        type,
        teamId,
        ...time,
        playerId: player?.id,
        playerInId: playerIn?.id,
      })
    )
      return;
    isRecorded.current = true;
    if (player && type === 'yellow' && getPlayerMatchState(match.events, player.id).isBooked)
      showToast(t('picker.sentOffToast', { name: player.name }), 'warning');
    onClose();
  }

  function selectPlayer(player: Player): void {
    if (type !== 'sub') recordEvent(player);
    else if (!playerOff) setPlayerOff(player);
    else if (playerOff.id === player.id) setPlayerOff(null);
    else recordEvent(playerOff, player);
  }

  return (
    <Sheet
      title={t(playerOff ? 'question.playerIn' : `question.${type}`)}
      subtitle={playerOff ? t('match.replaces', { name: playerOff.name }) : team.name}
      leading={<Crest team={team} size={32} />}
      trailing={<MinuteStepper text={timeText} onChange={setTimeText} />}
      onClose={onClose}
      footer={
        type === 'goal' || type === 'own_goal' ? (
          <>
            <Button
              grow
              variant="secondary"
              label={t('picker.unknownPlayer')}
              onPress={() => recordEvent(null)}
            />
            <Button
              grow
              variant="secondary"
              label={
                type === 'goal'
                  ? t('picker.ownGoalBy', { team: opponent.shortName })
                  : t('common.back')
              }
              onPress={() =>
                setEvent({ type: type === 'goal' ? 'own_goal' : 'goal', teamId: opponent.id })
              }
            />
          </>
        ) : (
          <Button grow variant="secondary" label={t('common.cancel')} onPress={onClose} />
        )
      }
    >
      <ShirtGrid
        view={view}
        match={match}
        teamId={teamId}
        eventType={type}
        selectedId={playerOff?.id}
        onSelect={selectPlayer}
      />
    </Sheet>
  );
});
