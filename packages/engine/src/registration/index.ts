export * from './entries';
export * from './summary';
