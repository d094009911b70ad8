export * from './api-client';
export * from './backend';
export * from './http-backend';
export { buildEndpointPath } from './http-client';
export * from './send-match-command';
