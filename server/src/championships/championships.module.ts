import { Module } from '@nestjs/common';
import { PlayersModule } from '../players/players.module';
import { ChampionshipsController } from './championships.controller';
import { ChampionshipsService } from './championships.service';
import { ListingsService } from './listings.service';

@Module({
  controllers: [ChampionshipsController],
  providers: [ChampionshipsService, ListingsService],
  imports: [PlayersModule],
})
export class ChampionshipsModule {}
