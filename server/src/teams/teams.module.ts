import { Module } from '@nestjs/common';
import { TeamsController } from './teams.controller';
import { CrestsService } from './crests.service';
import { TeamsService } from './teams.service';

@Module({ controllers: [TeamsController], providers: [CrestsService, TeamsService] })
export class TeamsModule {}
