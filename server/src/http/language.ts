import type { Language } from '@vilacopa/contract/errors';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function getRequestLanguage(
  request: FastifyRequest,
  defaultLanguage: Language = 'en',
): Language {
  for (const tag of new Negotiator(request).languages()) {
    if (/^pt\b/i.test(tag)) return 'pt-BR';
    if (/^en\b/i.test(tag)) return 'en';
  }
  return defaultLanguage;
}
