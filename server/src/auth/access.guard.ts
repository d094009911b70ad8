import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { ENDPOINTS } from '@vilacopa/contract/endpoints';
import { DomainError } from '@vilacopa/engine/errors';
import { getBearerToken, getEndpointName, getRequest } from '../http/decorators';
import { SessionsService } from './sessions.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly sessions: SessionsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (ENDPOINTS[getEndpointName(context)].access === 'public') return true;
    const request = getRequest(context);
    const token = getBearerToken(request);
    if (!token) throw new DomainError('unauthenticated');
    request.user = await this.sessions.getUser(token);
    return true;
  }
}
