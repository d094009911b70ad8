import { Global, Module } from '@nestjs/common';
import { ChampionshipWriter } from './championship-writer';
import { ChangeListener } from './change-listener';
import { LiveController } from './live.controller';
import { SnapshotCache } from './snapshot-cache';
import { StreamHub } from './stream-hub';

@Global()
@Module({
  controllers: [LiveController],
  providers: [SnapshotCache, StreamHub, ChangeListener, ChampionshipWriter],
  exports: [SnapshotCache, ChampionshipWriter],
})
export class LiveModule {}
