export * from './br-code';
export * from './key';
