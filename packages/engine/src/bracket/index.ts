export * from './advancement';
export * from './generation';
export * from './structure';
