export * from './parser';
export * from './rules';
