import { ApiError, localizeError, NetworkError } from '@vilacopa/contract/errors';
import { DomainError } from '@vilacopa/engine/errors';
import { t } from 'i18next';
import { getLanguage } from './index';

export function getErrorMessage(error: unknown): string {
  if (error instanceof DomainError) return localizeError(error, getLanguage()).message;
  if (error instanceof ApiError) return error.message;
  return error instanceof NetworkError ? t('errors.network') : t('errors.unexpected');
}
