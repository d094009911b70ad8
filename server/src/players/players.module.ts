import { Module } from '@nestjs/common';
import { PlayersController } from './players.controller';
import { PlayerLinksService } from './player-links.service';
import { PlayersService } from './players.service';

@Module({
  controllers: [PlayersController],
  providers: [PlayerLinksService, PlayersService],
  exports: [PlayerLinksService],
})
export class PlayersModule {}
