export * from './build-view';
export * from './list-item';
export * from './patch';
export * from './membership';
export * from './lookup';
