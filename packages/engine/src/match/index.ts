export * from './apply-command';
export {
  compareEvents,
  findLatestEvent,
  getPlayerMatchState,
  involvesPlayer,
  isSecondYellow,
  type PlayerMatchState,
} from './event-log';
export * from './match-time';
export {
  canCancelStart,
  canRecordWalkover,
  requiresPenalties,
  requiresWinner,
} from './status-commands';
