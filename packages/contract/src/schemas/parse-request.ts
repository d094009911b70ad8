import type { EndpointName } from '../endpoints';
import { ApiError, type Language } from '../errors';
import { ENDPOINT_SCHEMAS, type EndpointSchema, type ParsedRequest } from './endpoint-schemas';
import { describeIssue } from './issue-messages';

const REQUEST_PARTS = ['params', 'query', 'body'] as const;

type RawRequest = Partial<Record<(typeof REQUEST_PARTS)[number], unknown>>;

/** Validates and normalizes a request. Throws a 400 `ApiError` that names the first invalid field. */
export function parseRequest<Name extends EndpointName>(
  name: Name,
  request: RawRequest,
  language: Language,
): ParsedRequest<Name> {
  const schemas: EndpointSchema = ENDPOINT_SCHEMAS[name];
  const parsed: RawRequest = {};
  for (const part of REQUEST_PARTS) {
    const result = schemas[part]?.safeParse(request[part] ?? {}, {
      error: (issue) => describeIssue(issue, language),
    });
    const issue = result?.error?.issues[0];
    if (issue) {
      const field = issue.path.join('.') || part;
      throw new ApiError(400, {
        code: 'invalid_input',
        message: `${field}: ${issue.message}`,
        field,
      });
    }
    parsed[part] = result?.data;
  }
  return parsed as ParsedRequest<Name>;
}
