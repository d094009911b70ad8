import { ENDPOINTS, type EndpointName } from '../endpoints';
import { ApiError, NetworkError, type ErrorBody } from '../errors';
import { JSON_ENDPOINT_NAMES, type ApiClient } from './api-client';
import type { ClientContext } from './backend';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

interface HttpClientOptions extends ClientContext {
  baseUrl: string;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
  file?: Blob;
}

export function buildEndpointPath(
  name: EndpointName,
  { params = {}, query = {} }: RequestParts,
): string {
  const path = ENDPOINTS[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
  const search = new URLSearchParams();
  for (const [key, value] of Object.entries(query)) {
    if (value !== undefined) search.append(key, value);
  }
  const queryString = search.toString();
  return queryString ? `${path}?${queryString}` : path;
}

function buildHeaders(options: HttpClientOptions, request: RequestParts): Record<string, string> {
  const headers: Record<string, string> = {
    Accept: 'application/json',
    'Accept-Language': options.getLanguage(),
  };
  const token = options.getToken();
  if (token) headers.Authorization = `Bearer ${token}`;
  if (request.body) headers['Content-Type'] = 'application/json';
  return headers;
}

function buildBody({ body, file }: RequestParts): FormData | string | undefined {
  if (!file) return body ? JSON.stringify(body) : undefined;
  const form = new FormData();
  form.append('file', file);
  return form;
}

function isErrorBody(payload: unknown): payload is ErrorBody {
  return (
    typeof payload === 'object' && payload !== null && 'code' in payload && 'message' in payload
  );
}

async function sendRequest(
  options: HttpClientOptions,
  name: EndpointName,
  request: RequestParts,
): Promise<unknown> {
  // React Native's fetch has no timeout of its own.
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    request.file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  let response: Response;
  let payload: unknown;
  try {
    response = await fetch(options.baseUrl + buildEndpointPath(name, request), {
      method: ENDPOINTS[name].method,
      headers: buildHeaders(options, request),
      body: buildBody(request),
      signal: controller.signal,
    });
    payload = await response.json();
  } catch (cause) {
    throw new NetworkError(`${name} received no JSON response`, { cause });
  } finally {
    clearTimeout(timer);
  }
  if (response.ok) return payload;
  if (isErrorBody(payload)) throw new ApiError(response.status, payload);
  throw new NetworkError(`${name} received status ${response.status} without an API error body`);
}

export function createHttpClient(options: HttpClientOptions): ApiClient {
  const methods = [...JSON_ENDPOINT_NAMES, 'uploadCrest' as const].map((name) => [
    name,
    (request: RequestParts = {}) => sendRequest(options, name, request),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
