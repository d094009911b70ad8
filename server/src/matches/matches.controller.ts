import { Controller } from '@nestjs/common';
import type { ParsedRequest, User } from '@vilacopa/contract/schemas';
import { CurrentUser, Endpoint, Input } from '../http/decorators';
import { MatchesService } from './matches.service';

@Controller()
export class MatchesController {
  constructor(private readonly matches: MatchesService) {}

  @Endpoint('scheduleMatch')
  scheduleMatch(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'scheduleMatch'>,
  ) {
    return this.matches.scheduleMatch(user.id, { ...body, matchId: params.id });
  }

  @Endpoint('startMatch')
  startMatch(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'startMatch'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'startMatch', matchId: params.id });
  }

  @Endpoint('cancelStart')
  cancelStart(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'cancelStart'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'cancelStart', matchId: params.id });
  }

  @Endpoint('startHalfTime')
  startHalfTime(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'startHalfTime'>,
  ) {
    return this.matches.applyCommand(user.id, {
      ...body,
      kind: 'startHalfTime',
      matchId: params.id,
    });
  }

  @Endpoint('startSecondHalf')
  startSecondHalf(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'startSecondHalf'>,
  ) {
    return this.matches.applyCommand(user.id, {
      ...body,
      kind: 'startSecondHalf',
      matchId: params.id,
    });
  }

  @Endpoint('addEvent')
  addEvent(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'addEvent'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'addEvent', matchId: params.id });
  }

  @Endpoint('editEvent')
  editEvent(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'editEvent'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'editEvent', matchId: params.id });
  }

  @Endpoint('removeEvent')
  removeEvent(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'removeEvent'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'removeEvent', matchId: params.id });
  }

  @Endpoint('undoEvent')
  undoEvent(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'undoEvent'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'undoEvent', matchId: params.id });
  }

  @Endpoint('finishMatch')
  finishMatch(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'finishMatch'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'finishMatch', matchId: params.id });
  }

  @Endpoint('recordWalkover')
  recordWalkover(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'recordWalkover'>,
  ) {
    return this.matches.applyCommand(user.id, {
      ...body,
      kind: 'recordWalkover',
      matchId: params.id,
    });
  }

  @Endpoint('reopenMatch')
  reopenMatch(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'reopenMatch'>) {
    return this.matches.applyCommand(user.id, { ...body, kind: 'reopenMatch', matchId: params.id });
  }
}
