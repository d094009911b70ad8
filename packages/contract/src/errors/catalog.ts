import type { DomainError, ErrorCode } from '@vilacopa/engine/errors';
import { ApiError } from './api-error';
import type { ErrorDefinition, Language } from './definition';
import { FIXTURE_ERRORS } from './fixture-errors';
import { MATCH_ERRORS } from './match-errors';
import { REGISTRATION_ERRORS } from './registration-errors';
import { REQUEST_ERRORS } from './request-errors';
import { TEAM_ERRORS } from './team-errors';

const ERROR_CATALOG: Record<ErrorCode, ErrorDefinition> = {
  ...FIXTURE_ERRORS,
  ...MATCH_ERRORS,
  ...REGISTRATION_ERRORS,
  ...REQUEST_ERRORS,
  ...TEAM_ERRORS,
};

export function localizeError({ code, params }: DomainError, language: Language): ApiError {
  const definition = ERROR_CATALOG[code];
  const template = definition[language];
  const message = typeof template === 'string' ? template : template(params);
  return new ApiError(definition.status, { code, message, field: definition.field });
}
