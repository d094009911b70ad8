import { Writable } from 'node:stream';
import waitForExpect from 'wait-for-expect';
import { simulateStages } from '../../dev/samples/match-simulation';
import { Channel, MAX_BUFFERED_BYTES } from '../../server/src/live/channel';
import { Snapshot } from '../../server/src/live/snapshot';
import { MAX_CACHED_ROW_COUNT, SnapshotCache } from '../../server/src/live/snapshot-cache';
import { buildCompetition, buildEvent, buildMatch } from '../support/builders';
import { generateAction } from '../support/random-actions';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

test("a goal's frame is under 2 KB in a match with 120 events", async () => {
  const { driver, home, addEvent } = await server.createLiveMatch();
  for (let index = 0; index < 120; index += 1) await addEvent();
  const stream = await server.openStream(driver.params.id);
  await addEvent({ playerId: home.players[0].id });
  await waitForExpect(() => expect(stream.frames).toHaveLength(2));
  stream.close();
  expect(JSON.stringify(stream.frames[1]).length).toBeLessThan(2000);
});

test('after random commands, the view loaded from the database equals the cached view', async () => {
  const { driver, match, getMatch } = await server.createLiveMatch();
  await simulateStages(driver, ['group']);
  const view = await driver.getView();
  for (let index = 0; index < 150; index += 1) {
    await driver
      .sendCommand(match.id, generateAction(view, await getMatch(), driver.random))
      .catch(({ status }) => expect(status).toBeLessThan(500));
  }
  const cachedView = await driver.getView();
  server.app.get(SnapshotCache).clearSnapshots();
  expect(await driver.getView()).toEqual(cachedView);
});

test('1,000 concurrent readers cause one load of the view', async () => {
  const { params } = await server.createDrawnChampionship();
  const cache = server.app.get(SnapshotCache);
  cache.clearSnapshots();
  const snapshots = await Promise.all(
    Array.from({ length: 1000 }, () => cache.getLatestSnapshot('id', params.id)),
  );
  expect(new Set(snapshots).size).toBe(1);
});

test('the cache evicts the least recently used view at its size limit', async () => {
  const { params } = await server.createDraft();
  const cache = server.app.get(SnapshotCache);
  const firstSnapshot = await cache.getLatestSnapshot('id', params.id);
  const matches = [buildMatch({ events: Array(MAX_CACHED_ROW_COUNT / 10).fill(buildEvent()) })];
  for (let index = 0; index < 10; index += 1)
    cache.storeSnapshot(new Snapshot(buildCompetition({ id: String(index), matches }), 1));
  expect(await cache.getLatestSnapshot('id', params.id)).not.toBe(firstSnapshot);
});

test('a viewer that stops reading is dropped while the others stay connected', async () => {
  const channel = new Channel(new Snapshot(buildCompetition(), 1));
  const stalledViewer = new Writable({ write: () => undefined });
  const readingViewer = new Writable({ write: (chunk, encoding, done) => done() });
  channel.addSubscriber(stalledViewer);
  channel.addSubscriber(readingViewer);
  for (let version = 2; version < MAX_BUFFERED_BYTES / 100; version += 1)
    channel.publishSnapshot(new Snapshot(buildCompetition(), version));
  expect([stalledViewer.destroyed, readingViewer.destroyed]).toEqual([true, false]);
});
