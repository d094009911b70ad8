import { Controller } from '@nestjs/common';
import type { ParsedRequest, User } from '@vilacopa/contract/schemas';
import { CurrentUser, Endpoint, Input } from '../http/decorators';
import { PlayerLinksService } from './player-links.service';
import { PlayersService } from './players.service';

@Controller()
export class PlayersController {
  constructor(
    private readonly playerLinks: PlayerLinksService,
    private readonly players: PlayersService,
  ) {}

  @Endpoint('createPlayer')
  createPlayer(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'createPlayer'>,
  ) {
    return this.players.createPlayer(user.id, params.id, body);
  }

  @Endpoint('importPlayers')
  importPlayers(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'importPlayers'>,
  ) {
    return this.players.importPlayers(user.id, params.id, body.players);
  }

  @Endpoint('updatePlayer')
  updatePlayer(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'updatePlayer'>,
  ) {
    return this.players.updatePlayer(user.id, params.id, body);
  }

  @Endpoint('deletePlayer')
  async deletePlayer(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'deletePlayer'>,
  ) {
    await this.players.deletePlayer(user.id, params.id);
    return {};
  }

  @Endpoint('listMyPlayers')
  listMyPlayers(@CurrentUser() user: User) {
    return this.playerLinks.listMyPlayers(user.id);
  }

  @Endpoint('createInvite')
  createInvite(@CurrentUser() user: User, @Input() { params }: ParsedRequest<'createInvite'>) {
    return this.playerLinks.createInvite(user.id, params.id);
  }

  @Endpoint('getInvite')
  getInvite(@Input() { params }: ParsedRequest<'getInvite'>) {
    return this.playerLinks.getInvitedPlayer(params.token);
  }

  @Endpoint('acceptInvite')
  acceptInvite(@CurrentUser() user: User, @Input() { params }: ParsedRequest<'acceptInvite'>) {
    return this.playerLinks.acceptInvite(user.id, params.token);
  }

  @Endpoint('unlinkPlayer')
  async unlinkPlayer(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'unlinkPlayer'>,
  ) {
    await this.playerLinks.unlinkPlayer(user.id, params.id);
    return {};
  }
}
