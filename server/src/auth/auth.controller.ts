import { Controller } from '@nestjs/common';
import type { ParsedRequest } from '@vilacopa/contract/schemas';
import type { Language } from '@vilacopa/contract/errors';
import { BearerToken, Endpoint, Input, RequestLanguage } from '../http/decorators';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './sign-in-codes.service';

@Controller()
export class AuthController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly signInCodes: SignInCodesService,
  ) {}

  @Endpoint('requestSignInCode')
  async requestSignInCode(
    @Input() { body }: ParsedRequest<'requestSignInCode'>,
    @RequestLanguage() language: Language,
  ) {
    await this.signInCodes.sendCode(body.email, language);
    return {};
  }

  @Endpoint('createSession')
  createSession(@Input() { body }: ParsedRequest<'createSession'>) {
    return this.sessions.createSession(body);
  }

  @Endpoint('deleteSession')
  async deleteSession(@BearerToken() token: string) {
    await this.sessions.deleteSession(token);
    return {};
  }
}
