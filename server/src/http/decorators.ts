import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ENDPOINTS, type EndpointName } from '@vilacopa/contract/endpoints';
import { parseRequest, type User } from '@vilacopa/contract/schemas';
import type { FastifyRequest } from 'fastify';
import { getRequestLanguage } from './language';

const ENDPOINT_NAME_KEY = Symbol('ENDPOINT_NAME');

export interface ApiRequest extends FastifyRequest {
  /** Set by `AccessGuard` on every endpoint that is not public. */
  user?: User;
}

export function getRequest(context: ExecutionContext): ApiRequest {
  return context.switchToHttp().getRequest<ApiRequest>();
}

/** Throws for a handler without `@Endpoint`, so that no route runs without an access policy. */
export function getEndpointName(context: ExecutionContext): EndpointName {
  const name = Reflect.getMetadata(ENDPOINT_NAME_KEY, context.getHandler()) as
    EndpointName | undefined;
  if (!name)
    throw new Error(`Handler ${context.getHandler().name} is missing the @Endpoint decorator`);
  return name;
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Binds a handler to the method, path and access policy that the contract declares for `name`. */
export function Endpoint(name: EndpointName): MethodDecorator {
  const { method, path } = ENDPOINTS[name];
  return applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(200),
    SetMetadata(ENDPOINT_NAME_KEY, name),
  );
}

/** The request, validated by the endpoint's schemas. */
export const Input = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const request = getRequest(context);
  return parseRequest(getEndpointName(context), request, getRequestLanguage(request));
});

export const CurrentUser = createParamDecorator(
  (_: unknown, context: ExecutionContext) => getRequest(context).user,
);

export const BearerToken = createParamDecorator((_: unknown, context: ExecutionContext) =>
  getBearerToken(getRequest(context)),
);

export const RequestLanguage = createParamDecorator((_: unknown, context: ExecutionContext) =>
  getRequestLanguage(getRequest(context)),
);
