import type { OutgoingHttpHeaders } from 'node:http';
import { Controller, Req, Res } from '@nestjs/common';
import type { ParsedRequest } from '@vilacopa/contract/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Endpoint, Input } from '../http/decorators';
import { SnapshotCache } from './snapshot-cache';
import { StreamHub } from './stream-hub';

const STREAM_HEADERS = {
  'content-type': 'text/event-stream',
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
  connection: 'close',
};

@Controller()
export class LiveController {
  constructor(
    private readonly cache: SnapshotCache,
    private readonly hub: StreamHub,
  ) {}

  @Endpoint('getChampionshipView')
  async getChampionshipView(
    @Input() { params }: ParsedRequest<'getChampionshipView'>,
    @Req() { headers }: FastifyRequest,
    @Res() reply: FastifyReply,
  ) {
    const snapshot = await this.cache.getLatestSnapshot('code', params.code);
    const { json, gzip, etag } = snapshot.getEncodedView();
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'Accept-Encoding, Origin' });
    if (headers['if-none-match']?.includes(etag)) {
      reply.status(304).send();
    } else if (headers['accept-encoding']?.includes('gzip')) {
      reply.type('application/json; charset=utf-8').header('content-encoding', 'gzip').send(gzip);
    } else {
      reply.type('application/json; charset=utf-8').send(json);
    }
  }

  @Endpoint('streamChampionship')
  async streamChampionship(
    @Input() { params }: ParsedRequest<'streamChampionship'>,
    @Res() reply: FastifyReply,
  ) {
    const snapshot = await this.cache.getLatestSnapshot('id', params.id);
    this.hub.assertCapacity();
    const response = reply.hijack().raw;
    const { socket } = response;
    if (!socket || socket.destroyed) return;
    // A close-delimited body needs no chunk framing, so every socket receives the same buffer.
    response.removeHeader('transfer-encoding');
    response
      .writeHead(200, { ...(reply.getHeaders() as OutgoingHttpHeaders), ...STREAM_HEADERS })
      .flushHeaders();
    this.hub.addSubscriber(snapshot, socket);
  }
}
