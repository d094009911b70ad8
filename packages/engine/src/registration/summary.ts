import type { Championship, Entry } from '../model';
import { hasPayment, isFeeSettled } from './entries';

/** In the order that an organiser handles them. */
export const ENTRY_STATES = [
  'awaitingConfirmation',
  'awaitingApproval',
  'refundDue',
  'awaitingPayment',
  'approved',
  'notAdmitted',
] as const;

export type EntryState = (typeof ENTRY_STATES)[number];

export function getEntryState(entry: Entry, championship: Championship): EntryState {
  if (entry.approval === 'approved') return 'approved';
  if (entry.approval === 'pending' && entry.paymentStatus === 'awaiting_confirmation')
    return 'awaitingConfirmation';
  const hasVacancy = championship.status === 'registration' && championship.ownerId !== null;
  if (hasVacancy && entry.approval === 'pending')
    return isFeeSettled(entry) ? 'awaitingApproval' : 'awaitingPayment';
  return hasPayment(entry) ? 'refundDue' : 'notAdmitted';
}

function sumFees(entries: readonly Entry[]): number {
  return entries.reduce((total, entry) => total + entry.feeCents, 0);
}

export function summarizeEntries(entries: readonly Entry[], championship: Championship) {
  const listByState = (state: EntryState) =>
    entries.filter((entry) => getEntryState(entry, championship) === state);
  const unconfirmedEntries = listByState('awaitingConfirmation');
  return {
    approvedCount: listByState('approved').length,
    unconfirmedPaymentCount: unconfirmedEntries.length,
    approvableEntryCount: listByState('awaitingApproval').length,
    receivedCents: sumFees(entries.filter(({ paymentStatus }) => paymentStatus === 'paid')),
    outstandingCents: sumFees([...unconfirmedEntries, ...listByState('awaitingPayment')]),
  };
}
