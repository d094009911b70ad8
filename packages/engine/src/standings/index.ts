export * from './group-ranking';
export * from './qualification';
export * from './ranking';
export { computeTeamRecord, type TeamRecord } from './team-record';
