import { DomainError } from '../errors';
import { isDrawn } from '../lifecycle';
import type { Championship, ChampionshipSettings, Entry } from '../model';
import { getLocalDate } from '../time';

type EntryChanges = Partial<Pick<Entry, 'paymentStatus' | 'approval' | 'reason'>>;

interface CreateEntryContext {
  championship: ChampionshipSettings;
  existingEntries: readonly Entry[];
  ownerName: string | undefined;
  now: Date;
}

interface UpdateEntryContext {
  championship: Championship;
  managerId: string | null;
  userId: string;
  now: Date;
}

/** Returns the error that a new entry would get, or null while entries are accepted. */
export function findRegistrationError(championship: Championship, now: Date): DomainError | null {
  if (championship.status === 'draft') return new DomainError('registration_not_open');
  if (championship.status === 'ready') return new DomainError('championship_full');
  if (isDrawn(championship) || championship.ownerId === null)
    return new DomainError('registration_closed');
  if (getLocalDate(now, championship.timeZone) > championship.regDeadline)
    return new DomainError('deadline_passed');
  return null;
}

export function createEntry(
  fields: Pick<Entry, 'id' | 'teamId' | 'txid'>,
  context: CreateEntryContext,
): Entry {
  const { championship, existingEntries, now } = context;
  const previousEntry = existingEntries.find(({ teamId }) => teamId === fields.teamId);
  if (previousEntry && !isWithdrawn(previousEntry))
    throw new DomainError('team_already_registered');
  const registrationError = findRegistrationError(championship, now);
  if (registrationError) throw registrationError;
  // A team that returns after withdrawing keeps its payment.
  if (previousEntry) return { ...previousEntry, approval: 'pending' };
  if (existingEntries.some(({ txid }) => txid === fields.txid))
    throw new DomainError('duplicate_txid');
  const hasFee = championship.feeCents > 0;
  return {
    id: fields.id,
    championshipId: championship.id,
    teamId: fields.teamId,
    paymentStatus: 'pending',
    approval: 'pending',
    reason: null,
    txid: fields.txid,
    paidAt: null,
    feeCents: championship.feeCents,
    pixKey: hasFee ? championship.pixKey : null,
    pixRecipient: hasFee
      ? championship.pixRecipient || context.ownerName || championship.name
      : null,
    createdAt: now.toISOString(),
  };
}

export function isFeeSettled({ feeCents, paymentStatus }: Entry): boolean {
  return feeCents === 0 || paymentStatus === 'paid';
}

/** A manager can only report a payment. */
function assertManagerChange(
  entry: Entry,
  { paymentStatus, approval, reason }: EntryChanges,
): void {
  if (paymentStatus !== 'awaiting_confirmation' || approval !== undefined || reason !== undefined) {
    throw new DomainError('not_owner');
  }
  if (isFeeSettled(entry)) throw new DomainError('no_payment_due');
}

function assertApprovalChange(entry: Entry, updated: Entry, championship: Championship): void {
  const wasApproved = entry.approval === 'approved';
  const isApproved = updated.approval === 'approved';
  if (isWithdrawn(entry) && !isWithdrawn(updated)) throw new DomainError('team_withdrawn');
  if (wasApproved !== isApproved && isDrawn(championship)) throw new DomainError('already_drawn');
  if (isApproved && !isFeeSettled(updated))
    throw new DomainError(wasApproved ? 'entry_approved' : 'payment_required');
  if (isApproved && !wasApproved && championship.status === 'ready')
    throw new DomainError('championship_full');
}

export function updateEntry(
  entry: Entry,
  changes: EntryChanges,
  { championship, managerId, userId, now }: UpdateEntryContext,
): Entry {
  if (championship.ownerId !== userId) {
    if (managerId !== userId) throw new DomainError('not_owner');
    assertManagerChange(entry, changes);
  }
  if (managerId === null && changes.approval === 'approved')
    throw new DomainError('team_withdrawn');
  const updated = { ...entry, ...changes };
  assertApprovalChange(entry, updated, championship);
  const isRejectionChanged = changes.approval !== undefined || changes.reason !== undefined;
  if (updated.approval === 'rejected' && isRejectionChanged && !changes.reason)
    throw new DomainError('reason_required');

  const isRejected = updated.approval === 'rejected' || updated.paymentStatus === 'rejected';
  return {
    ...updated,
    reason: isRejected ? updated.reason : null,
    paidAt: updated.paymentStatus === 'paid' ? (entry.paidAt ?? now.toISOString()) : null,
  };
}

export function hasPayment({ feeCents, paymentStatus }: Entry): boolean {
  return feeCents > 0 && (paymentStatus === 'paid' || paymentStatus === 'awaiting_confirmation');
}

export function isInDraw(entry: Entry, championship: Championship): boolean {
  return entry.approval === 'approved' && isDrawn(championship);
}

/**
 * Returns null if the entry can be deleted. An entry with a payment is retained, rejected without
 * a reason, so that the organiser keeps the record needed for a refund. A rejection is retained too.
 */
export function withdrawEntry(entry: Entry, championship: Championship): Entry | null {
  if (isInDraw(entry, championship))
    throw new DomainError('team_in_draw', { championshipName: championship.name });
  if (entry.approval === 'rejected') return entry;
  return hasPayment(entry) ? { ...entry, approval: 'rejected', reason: null } : null;
}

export function isWithdrawn({ approval, reason }: Entry): boolean {
  return approval === 'rejected' && reason === null;
}
