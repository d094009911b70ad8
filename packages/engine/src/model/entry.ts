export const PAYMENT_STATUSES = ['pending', 'awaiting_confirmation', 'paid', 'rejected'] as const;
export const APPROVALS = ['pending', 'approved', 'rejected'] as const;
export const PIX_KEY_TYPES = ['cpf', 'cnpj', 'phone', 'email', 'random'] as const;

export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
export type Approval = (typeof APPROVALS)[number];
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

/** Readable only by the championship's owner and the team's manager. */
export interface Entry {
  id: string;
  championshipId: string;
  teamId: string;
  paymentStatus: PaymentStatus;
  approval: Approval;
  reason: string | null;
  txid: string;
  paidAt: string | null;
  /** `feeCents`, `pixKey` and `pixRecipient` are copied from the championship at creation. */
  feeCents: number;
  pixKey: string | null;
  pixRecipient: string | null;
  createdAt: string;
}
