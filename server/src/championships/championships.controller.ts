import { Controller } from '@nestjs/common';
import type { ParsedRequest, User } from '@vilacopa/contract/schemas';
import { generateKnockout } from '@vilacopa/engine/bracket';
import { drawGroups } from '@vilacopa/engine/draw';
import { applySchedule } from '@vilacopa/engine/kickoff';
import { closeRegistration, openRegistration } from '@vilacopa/engine/lifecycle';
import { CurrentUser, Endpoint, Input } from '../http/decorators';
import { ChampionshipsService } from './championships.service';
import { ListingsService } from './listings.service';

@Controller()
export class ChampionshipsController {
  constructor(
    private readonly championships: ChampionshipsService,
    private readonly listings: ListingsService,
  ) {}

  @Endpoint('searchChampionships')
  searchChampionships(@Input() { query }: ParsedRequest<'searchChampionships'>) {
    return this.listings.searchChampionships(query);
  }

  @Endpoint('listMyChampionships')
  listMyChampionships(@CurrentUser() user: User) {
    return this.listings.listMyChampionships(user.id);
  }

  @Endpoint('createChampionship')
  createChampionship(
    @CurrentUser() user: User,
    @Input() { body }: ParsedRequest<'createChampionship'>,
  ) {
    return this.championships.createChampionship(user.id, body);
  }

  @Endpoint('getChampionshipSettings')
  getChampionshipSettings(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'getChampionshipSettings'>,
  ) {
    return this.championships.getSettings(user.id, params.id);
  }

  @Endpoint('updateChampionship')
  updateChampionship(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'updateChampionship'>,
  ) {
    return this.championships.updateChampionship(user.id, params.id, body);
  }

  @Endpoint('deleteChampionship')
  async deleteChampionship(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'deleteChampionship'>,
  ) {
    await this.championships.deleteChampionship(user.id, params.id);
    return {};
  }

  @Endpoint('followChampionship')
  async followChampionship(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'followChampionship'>,
  ) {
    await this.championships.followChampionship(user.id, params.id);
    return {};
  }

  @Endpoint('unfollowChampionship')
  async unfollowChampionship(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'unfollowChampionship'>,
  ) {
    await this.championships.unfollowChampionship(user.id, params.id);
    return {};
  }

  @Endpoint('openRegistration')
  openRegistration(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'openRegistration'>,
  ) {
    return this.championships.applyTransition(user.id, params.id, openRegistration);
  }

  @Endpoint('closeRegistration')
  closeRegistration(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'closeRegistration'>,
  ) {
    return this.championships.applyTransition(user.id, params.id, closeRegistration);
  }

  @Endpoint('drawGroups')
  drawGroups(@CurrentUser() user: User, @Input() { params }: ParsedRequest<'drawGroups'>) {
    return this.championships.applyTransition(user.id, params.id, drawGroups);
  }

  @Endpoint('generateKnockout')
  generateKnockout(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'generateKnockout'>,
  ) {
    return this.championships.applyTransition(user.id, params.id, generateKnockout);
  }

  @Endpoint('scheduleMatches')
  scheduleMatches(
    @CurrentUser() user: User,
    @Input() { params, body }: ParsedRequest<'scheduleMatches'>,
  ) {
    return this.championships.applyTransition(user.id, params.id, (competition) =>
      applySchedule(competition, body.assignments),
    );
  }
}
