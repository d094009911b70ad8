import { Injectable } from '@nestjs/common';
import type { WriteResult } from '@vilacopa/contract/schemas';
import { applySchedule, type ScheduleAssignment } from '@vilacopa/engine/kickoff';
import { applyMatchCommand } from '@vilacopa/engine/match';
import type { MatchCommand } from '@vilacopa/engine/model';
import { ChampionshipWriter } from '../live/championship-writer';

@Injectable()
export class MatchesService {
  constructor(private readonly writer: ChampionshipWriter) {}

  applyCommand(userId: string, command: MatchCommand): Promise<WriteResult> {
    return this.writer.applyTransition({
      target: { type: 'match', id: command.matchId },
      userId,
      clientId: command.clientId,
      transform: (competition) => applyMatchCommand(competition, command),
    });
  }

  scheduleMatch(userId: string, assignment: ScheduleAssignment): Promise<WriteResult> {
    return this.writer.applyTransition({
      target: { type: 'match', id: assignment.matchId },
      userId,
      transform: (competition) => applySchedule(competition, [assignment]),
    });
  }
}
