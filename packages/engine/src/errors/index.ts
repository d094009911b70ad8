import type { FixtureErrorCode } from './fixture-codes';
import type { MatchErrorCode } from './match-codes';
import type { RegistrationErrorCode } from './registration-codes';
import type { RequestErrorCode } from './request-codes';
import type { TeamErrorCode } from './team-codes';

export type {
  FixtureErrorCode,
  MatchErrorCode,
  RegistrationErrorCode,
  RequestErrorCode,
  TeamErrorCode,
};

export type ErrorCode =
  FixtureErrorCode | MatchErrorCode | RegistrationErrorCode | RequestErrorCode | TeamErrorCode;

export type ErrorParams = Readonly<Record<string, string | number>>;

/** An expected rejection. `@vilacopa/contract/errors` maps `code` to a status and a message. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(code);
    this.name = 'DomainError';
    this.code = code;
    this.params = params;
  }
}
