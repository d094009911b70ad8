import type { Language } from '@vilacopa/contract/errors';
import type { FastifyRequest } from 'fastify';

export function getRequestLanguage(request: FastifyRequest): Language {
  return /^\s*pt\b/i.test(request.headers['accept-language'] ?? '') ? 'pt-BR' : 'en';
}
