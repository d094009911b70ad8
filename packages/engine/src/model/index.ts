export * from './championship';
export * from './command';
export * from './competition';
export * from './entry';
export * from './limits';
export * from './match';
export * from './team';
export * from './view';
