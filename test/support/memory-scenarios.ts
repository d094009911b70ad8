import { CodeInbox } from '../../dev/code-inbox';
import { createMemoryBackend } from '../../dev/memory/memory-backend';
import { createSeededRandom } from '../../dev/samples/seeded-random';
import { createScenarios } from './scenarios';

export function createMemoryScenarios(seed = 1) {
  const inbox = new CodeInbox();
  const backend = createMemoryBackend({
    random: createSeededRandom(seed),
    publicUrl: 'https://vilacopa.test',
    deliverCode: (email, code) => inbox.receiveMessage(email, code),
  });
  return createScenarios(backend, inbox);
}
