export * from './conflicts';
export * from './match-dates';
export * from './planner';
