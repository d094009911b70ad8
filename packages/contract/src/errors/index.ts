export * from './api-error';
export * from './catalog';
export { LANGUAGES, type Language } from './definition';
