import { ENDPOINTS } from '@vilacopa/contract/endpoints';
import waitForExpect from 'wait-for-expect';
import {
  createEndpointFixture,
  ENDPOINT_NAMES,
  sendRawRequest,
} from '../support/endpoint-requests';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';
import { setUpTestServer } from '../support/test-server';

const PRIVATE_FIELD = /"(pixKey|pixRecipient|txid|paymentStatus|reason)"/;
const PERMITTED_ROLES = {
  public: ['visitor', 'stranger', 'manager', 'owner'],
  user: ['stranger', 'manager', 'owner'],
  owner: ['owner'],
  manager: ['manager'],
  ownerOrManager: ['owner'],
  managerOrPlayer: ['manager'],
};

const server = setUpTestServer({ RATE_LIMIT_SCALE: '10' });

describe.each(ENDPOINT_NAMES)('%s', (name) => {
  const permittedRoles = PERMITTED_ROLES[ENDPOINTS[name].access];
  const responses = {};
  let privateValues;

  beforeAll(async () => {
    const fixture = await createEndpointFixture(server);
    privateValues = fixture.privateValues;
    // Permitted roles go last, because their request may delete the resource.
    const deniedRoles = PERMITTED_ROLES.public.filter((role) => !permittedRoles.includes(role));
    for (const role of [...deniedRoles, ...permittedRoles]) {
      responses[role] = await sendRawRequest(
        server,
        name,
        fixture.buildRequest(name),
        fixture.tokens[role],
      );
    }
  });

  test('is routed and never fails with a server error', () => {
    expect(
      Object.values(responses).filter(
        ({ status, text }) => status >= 500 || text.includes('route_not_found'),
      ),
    ).toEqual([]);
  });

  // A manager's only permitted entry update, reporting a payment, is covered by the contract suite.
  test('admits exactly the roles of its policy', () => {
    const admittedRoles = Object.keys(responses).filter(
      (role) => ![401, 403].includes(responses[role].status),
    );
    expect(admittedRoles).toEqual(permittedRoles);
  });

  // A stranger who creates a championship is its owner.
  const outsiderRoles = name === 'createChampionship' ? ['visitor'] : ['visitor', 'stranger'];
  test.each(outsiderRoles)('gives a %s no private data', (role) => {
    expect(responses[role].text).not.toMatch(PRIVATE_FIELD);
    expect(privateValues.filter((value) => responses[role].text.includes(value))).toEqual([]);
  });
});

test('stream frames contain no private data', async () => {
  const driver = await server.createOpenChampionship(PAID_CHAMPIONSHIP);
  const stream = await server.openStream(driver.params.id);
  await driver.api.updateChampionship({
    params: driver.params,
    body: { name: 'Outro nome', pixKey: 'new@example.com' },
  });
  await driver.addApprovedTeams(8);
  const { version } = await driver.drawFixtures();
  await waitForExpect(() => expect(stream.frames.at(-1).version).toBe(version));
  stream.close();
  expect(JSON.stringify(stream.frames)).not.toMatch(
    new RegExp(`${PRIVATE_FIELD.source}|@example.com|52998224725`),
  );
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  expect(operationIds.sort()).toEqual([...ENDPOINT_NAMES].sort());
});
