import { ENDPOINTS, type EndpointName } from '../endpoints';
import type { EndpointRequest, EndpointResponse } from '../schemas';

const NON_JSON_ENDPOINT_NAMES = ['streamChampionship', 'uploadCrest', 'getCrest'] as const;

export type JsonEndpointName = Exclude<EndpointName, (typeof NON_JSON_ENDPOINT_NAMES)[number]>;

export const JSON_ENDPOINT_NAMES = Object.keys(ENDPOINTS).filter(
  (name): name is JsonEndpointName =>
    !NON_JSON_ENDPOINT_NAMES.some((excluded) => excluded === name),
);

export type JsonApiClient = {
  [Name in JsonEndpointName]: keyof EndpointRequest<Name> extends never
    ? () => Promise<EndpointResponse<Name>>
    : (request: EndpointRequest<Name>) => Promise<EndpointResponse<Name>>;
};

/** One method per endpoint. Methods reject with `ApiError` or `NetworkError`. */
export interface ApiClient extends JsonApiClient {
  uploadCrest(
    request: EndpointRequest<'uploadCrest'> & { file: Blob },
  ): Promise<EndpointResponse<'uploadCrest'>>;
}
