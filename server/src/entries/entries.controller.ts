import { Controller } from '@nestjs/common';
import type { ParsedRequest, User } from '@vilacopa/contract/schemas';
import { CurrentUser, Endpoint, Input } from '../http/decorators';
import { EntriesService } from './entries.service';

@Controller()
export class EntriesController {
  constructor(private readonly entries: EntriesService) {}

  @Endpoint('listEntries')
  listEntries(@CurrentUser() user: User, @Input() { params }: ParsedRequest<'listEntries'>) {
    return this.entries.listEntries(user.id, params.id);
  }

  @Endpoint('createEntry')
  createEntry(@CurrentUser() user: User, @Input() { body }: ParsedRequest<'createEntry'>) {
    return this.entries.createEntry(user.id, body);
  }

  @Endpoint('updateEntry')
  updateEntry(@CurrentUser() user: User, @Input() { params, body }: ParsedRequest<'updateEntry'>) {
    return this.entries.updateEntry(user.id, params.id, body);
  }

  @Endpoint('deleteEntry')
  async deleteEntry(@CurrentUser() user: User, @Input() { params }: ParsedRequest<'deleteEntry'>) {
    await this.entries.deleteEntry(user.id, params.id);
    return {};
  }
}
