import { formatMatchTime, getClockTime, getMatchPhase } from '@vilacopa/engine/match';
import type { ChampionshipStatus, MatchSummary } from '@vilacopa/engine/model';
import type { EntryState } from '@vilacopa/engine/registration';
import { splitLocalDateTime } from '@vilacopa/engine/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/kit';
import { useServerTime } from '@/hooks/useServerTime';
import type { Tone } from '@/theme/tokens';

const CHAMPIONSHIP_TONES: Record<ChampionshipStatus, Tone> = {
  draft: 'neutral',
  registration: 'success',
  ready: 'warning',
  group_stage: 'info',
  knockout: 'info',
  finished: 'neutral',
};

const ENTRY_TONES: Record<EntryState, Tone> = {
  awaitingPayment: 'warning',
  awaitingConfirmation: 'info',
  awaitingApproval: 'info',
  approved: 'success',
  refundDue: 'danger',
  notAdmitted: 'neutral',
};

interface MatchBadgeProps {
  match: MatchSummary;
  halfMinutes: number;
}

export function ChampionshipBadge({ status }: { status: ChampionshipStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`championshipStatus.${status}`)} tone={CHAMPIONSHIP_TONES[status]} />;
}

export function EntryBadge({ state }: { state: EntryState }) {
  const { t } = useTranslation();
  return <Badge label={t(`entryState.${state}`)} tone={ENTRY_TONES[state]} />;
}

function RunningClockBadge({ match, halfMinutes }: MatchBadgeProps) {
  const label = useServerTime((nowMs) => formatMatchTime(getClockTime(match, halfMinutes, nowMs)));
  return <Badge tone="live" label={label} />;
}

export function MatchBadge({ match, halfMinutes }: MatchBadgeProps) {
  const { t } = useTranslation();
  if (match.status === 'finished')
    return <Badge label={match.absentSide ? t('match.walkover') : t('matchStatus.finished')} />;
  if (match.status === 'scheduled') {
    return (
      <Badge
        tone="info"
        label={
          match.localKickoff
            ? splitLocalDateTime(match.localKickoff).time
            : t('matchStatus.scheduled')
        }
      />
    );
  }
  const phase = getMatchPhase(match);
  if (phase === 'halfTime' || phase === 'reopened')
    return <Badge tone="warning" label={t(`phase.${phase}`)} />;
  return <RunningClockBadge match={match} halfMinutes={halfMinutes} />;
}
