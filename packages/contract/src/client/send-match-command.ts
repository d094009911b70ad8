import type { MatchCommand } from '@vilacopa/engine/model';
import type { WriteResult } from '../schemas';
import type { ApiClient } from './api-client';

type CommandMethod = (request: { params: { id: string }; body: object }) => Promise<WriteResult>;

export function sendMatchCommand(
  api: ApiClient,
  { kind, matchId, ...body }: MatchCommand,
): Promise<WriteResult> {
  // TypeScript cannot correlate `kind` with `body` after destructuring a union.
  const sendCommand = api[kind] as CommandMethod;
  return sendCommand({ params: { id: matchId }, body });
}
