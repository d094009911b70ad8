import { Controller, Req, Res } from '@nestjs/common';
import type { ParsedRequest, User } from '@vilacopa/contract/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { readUploadedFile } from './crest-image';
import { CurrentUser, Endpoint, Input } from '../http/decorators';
import { CrestsService } from './crests.service';
import { TeamsService } from './teams.service';

@Controller()
export class TeamsController {
  constructor(
    private readonly crests: CrestsService,
    private readonly teams: TeamsService,
  ) {}

  @Endpoint('listMyTeams')
  listMyTeams(@CurrentUser() user: User) {
    return this.teams.listMyTeams(user.id);
  }

  @Endpoint('createTeam')
  createTeam(@CurrentUser() user: User, @Input() { body }: ParsedRequest<'createTeam'>) {
    return this.teams.createTeam(user.id, body);
  }

  @Endpoint('updateTeam')
  updateTeam(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'updateTeam'>) {
    return this.teams.updateTeam(user.id, params.id, body);
  }

  @Endpoint('deleteTeam')
  async deleteTeam(@CurrentUser() user: User, @Input() { params }: ParsedRequest<'deleteTeam'>) {
    await this.teams.deleteTeam(user.id, params.id);
    return {};
  }

  @Endpoint('deleteCrest')
  async deleteCrest(@CurrentUser() user: User, @Input() { params }: ParsedRequest<'deleteCrest'>) {
    await this.crests.deleteCrest(user.id, params.id);
    return {};
  }

  @Endpoint('uploadCrest')
  uploadCrest(
    @CurrentUser() user: User,
    @Input() { params }: ParsedRequest<'uploadCrest'>,
    @Req() request: FastifyRequest,
  ) {
    return this.crests.uploadCrest(user.id, params.id, () => readUploadedFile(request));
  }

  @Endpoint('getCrest')
  async getCrest(@Input() { params }: ParsedRequest<'getCrest'>, @Res() reply: FastifyReply) {
    const image = await this.crests.getImage(params.id);
    reply
      .type('image/webp')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(image);
  }
}
