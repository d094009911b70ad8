import { createMemoryScenarios } from './memory-scenarios';
import { startIsolatedServerProcess } from './server-process';

/** Runs one contract suite against the server's production build and against the in-memory store. */
export function describeBackends(defineTests) {
  describe('server', () => {
    const server = {};
    beforeAll(async () => Object.assign(server, await startIsolatedServerProcess()));
    afterAll(() => server.stop());
    defineTests(server);
  });
  describe('in-memory store', () => defineTests(createMemoryScenarios()));
}

export function expectErrorCode(request, expectedCode) {
  return expect(request).rejects.toMatchObject({ code: expectedCode });
}
