export * from './code';
export * from './settings';
export * from './status';
