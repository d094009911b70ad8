import { Controller } from '@nestjs/common';
import type { ParsedRequest, User } from '@vilacopa/contract/schemas';
import { CurrentUser, Endpoint, Input } from '../http/decorators';
import { AccountService } from './account.service';

@Controller()
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Endpoint('getAccount')
  getAccount(@CurrentUser() user: User) {
    return user;
  }

  @Endpoint('updateAccount')
  updateAccount(@CurrentUser() user: User, @Input() { body }: ParsedRequest<'updateAccount'>) {
    return this.account.updateAccount(user.id, body);
  }

  @Endpoint('deleteAccount')
  async deleteAccount(@CurrentUser() user: User) {
    await this.account.deleteAccount(user.id);
    return {};
  }
}
