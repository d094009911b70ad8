import { DomainError } from '../errors';
import type { Championship, ChampionshipStatus, Competition } from '../model';

export function hasKnockout({ status }: Pick<Championship, 'status'>): boolean {
  return status === 'knockout' || status === 'finished';
}

export function isDrawn(championship: Pick<Championship, 'status'>): boolean {
  return championship.status === 'group_stage' || hasKnockout(championship);
}

export function assertOwner({ ownerId }: Pick<Championship, 'ownerId'>, userId: string): void {
  if (ownerId !== userId) throw new DomainError('not_owner');
}

export function assertDeletable({ status }: Championship): void {
  if (status !== 'draft') throw new DomainError('championship_not_draft');
}

/** Between opening and the draw, the status follows the number of approved teams. */
export function deriveStatus(
  { status, teamCount }: Championship,
  approvedCount: number,
): ChampionshipStatus {
  if (status !== 'registration' && status !== 'ready') return status;
  return approvedCount >= teamCount ? 'ready' : 'registration';
}

export function assertReadyForDraw(competition: Competition): void {
  if (isDrawn(competition)) throw new DomainError('already_drawn');
  if (competition.status === 'draft') throw new DomainError('registration_not_open');
  const missingCount = competition.teamCount - competition.teams.length;
  if (missingCount > 0) throw new DomainError('not_enough_teams', { count: missingCount });
}

export function openRegistration(competition: Competition): Competition {
  if (competition.status !== 'draft') throw new DomainError('registration_already_opened');
  return { ...competition, status: 'registration' };
}

export function closeRegistration(competition: Competition): Competition {
  assertReadyForDraw(competition);
  return { ...competition, status: 'ready' };
}
