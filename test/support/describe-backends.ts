import { createMemoryScenarios } from './memory-scenarios';
import { setUpTestServer } from './test-server';

/** Runs one contract suite against the server and against the in-memory store. */
export function describeBackends(defineTests) {
  describe('server', () => defineTests(setUpTestServer()));
  describe('in-memory store', () => defineTests(createMemoryScenarios()));
}

export function expectErrorCode(request, expectedCode) {
  return expect(request).rejects.toMatchObject({ code: expectedCode });
}
