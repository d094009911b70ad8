import { ENDPOINTS, type EndpointName } from '@vilacopa/contract/endpoints';
import { ENDPOINT_SCHEMAS, type EndpointSchema } from '@vilacopa/contract/schemas';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

const RESPONSE_MEDIA_TYPES: Partial<Record<EndpointName, string>> = {
  streamChampionship: 'text/event-stream',
  getCrest: 'image/webp',
};

function describeRequestBody(
  name: EndpointName,
  body: EndpointSchema['body'],
): ZodOpenApiOperationObject['requestBody'] {
  if (name === 'uploadCrest')
    return { content: { 'multipart/form-data': { schema: z.object({ file: z.file() }) } } };
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeOperation(name: EndpointName): ZodOpenApiOperationObject {
  const { access } = ENDPOINTS[name];
  const { params, query, body, response }: EndpointSchema = ENDPOINT_SCHEMAS[name];
  return {
    operationId: name,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ session: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: describeRequestBody(name, body),
    responses: {
      200: {
        description: 'Success',
        content: { [RESPONSE_MEDIA_TYPES[name] ?? 'application/json']: { schema: response } },
      },
      '4XX': {
        description: 'Refusal; `message` follows Accept-Language',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}

export function buildOpenApiDocument(publicUrl: string) {
  const paths: ZodOpenApiPathsObject = {};
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    const path = ENDPOINTS[name].path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [ENDPOINTS[name].method.toLowerCase()]: describeOperation(name),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Vilacopa API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
