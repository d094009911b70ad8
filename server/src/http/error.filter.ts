import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { ApiError, localizeError } from '@vilacopa/contract/errors';
import { DomainError } from '@vilacopa/engine/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { logger } from '../config/logger';
import { getRequestLanguage } from './language';

const FOREIGN_KEY_VIOLATION = '23503';

function getFrameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function toDomainError(error: unknown, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  if (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.code === FOREIGN_KEY_VIOLATION
  ) {
    return new DomainError('concurrent_deletion');
  }
  const status = getFrameworkStatus(error);
  if (status === 404) return new DomainError('route_not_found');
  if (status === 413) return new DomainError('body_too_large');
  if (status === 429) return new DomainError('rate_limited');
  if (status < 500) return new DomainError('malformed_request');
  // The route pattern is logged instead of the URL, which can contain an invite token.
  logger.error(
    { error, method: request.method, route: request.routeOptions.url },
    'Request failed',
  );
  return new DomainError('internal_error');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field } =
    error instanceof ApiError
      ? error
      : localizeError(toDomainError(error, request), getRequestLanguage(request));
  void reply.status(status).send({ code, message, field });
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    sendError(error, http.getRequest(), http.getResponse());
  }
}
