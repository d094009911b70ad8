import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { AccountModule } from './account/account.module';
import { AccessGuard } from './auth/access.guard';
import { AuthModule } from './auth/auth.module';
import { ChampionshipsModule } from './championships/championships.module';
import { SETTINGS, type ServerSettings } from './config/settings';
import { Database } from './database/database';
import { EntriesModule } from './entries/entries.module';
import { HealthController } from './health/health.controller';
import { ErrorFilter } from './http/error.filter';
import { createThrottlerOptions } from './http/rate-limits';
import { LiveModule } from './live/live.module';
import { MAILER, type Mailer } from './mail/mailer';
import { MatchesModule } from './matches/matches.module';
import { PlayersModule } from './players/players.module';
import { TeamsModule } from './teams/teams.module';

@Module({
  imports: [
    AuthModule,
    AccountModule,
    LiveModule,
    ChampionshipsModule,
    EntriesModule,
    TeamsModule,
    PlayersModule,
    MatchesModule,
  ],
  controllers: [HealthController],
  providers: [
    Database,
    { provide: APP_FILTER, useClass: ErrorFilter },
    // In this order, because signed-in requests are rate-limited by user id.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
  ],
})
export class AppModule {
  static register(settings: ServerSettings, mailer: Mailer): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [ThrottlerModule.forRoot([createThrottlerOptions(settings.RATE_LIMIT_SCALE)])],
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: MAILER, useValue: mailer },
      ],
      exports: [SETTINGS, MAILER, Database],
    };
  }
}
