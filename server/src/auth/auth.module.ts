import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './sign-in-codes.service';

@Module({
  controllers: [AuthController],
  providers: [SessionsService, SignInCodesService],
  exports: [SessionsService],
})
export class AuthModule {}
