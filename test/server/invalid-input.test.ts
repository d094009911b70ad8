import { ENDPOINTS } from '@vilacopa/contract/endpoints';
import { ENDPOINT_SCHEMAS } from '@vilacopa/contract/schemas';
import * as fc from 'fast-check';
import {
  createEndpointFixture,
  ENDPOINT_NAMES,
  sendRawRequest,
} from '../support/endpoint-requests';
import { setUpTestServer } from '../support/test-server';

const INVALID_FOR_ANY_FIELD = [
  'ab\u0000cd',
  'ab\ud800cd',
  'x'.repeat(5000),
  1e21,
  -1,
  1.5,
  2 ** 31,
  { nested: true },
  [[]],
];
const INVALID_DATES = [
  '2027-02-30',
  '0000-01-01',
  '2027-02-30T10:00:00Z',
  '0000-01-01T00:00:00Z',
  '2027-01-01T25:00:00Z',
];
const INVALID_URL_VALUES = ['\u0000', 'x'.repeat(300)];
const MALFORMED_BODIES = ['{', '[]', '"text"', '{"__proto__":{"a":1}}', `"${'x'.repeat(70_000)}"`];

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100' });
let fixture;
beforeAll(async () => {
  fixture = await createEndpointFixture(server);
});

const listFields = (name, part) => Object.keys(ENDPOINT_SCHEMAS[name][part]?.shape ?? {});
const sendAsPermittedRole = (name, request) =>
  sendRawRequest(
    server,
    name,
    request,
    ENDPOINTS[name].access.startsWith('manager') ? fixture.tokens.manager : fixture.tokens.owner,
  );

function listInvalidValues(field) {
  const dates = /Date|Deadline|At$|kickoff/.test(field) ? INVALID_DATES : [];
  return [
    ...INVALID_FOR_ANY_FIELD,
    ...dates,
    ...(field.endsWith('Id') ? ['not-a-uuid', "' or 1=1 --"] : []),
  ];
}

function listInvalidRequests(name) {
  const valid = fixture.buildRequest(name);
  const replaceField = (part, field, value) => ({
    ...valid,
    [part]: { ...valid[part], [field]: value },
  });
  return [
    ...['params', 'query'].flatMap((part) =>
      listFields(name, part).flatMap((field) =>
        INVALID_URL_VALUES.map((value) => replaceField(part, field, value)),
      ),
    ),
    ...listFields(name, 'body').flatMap((field) =>
      listInvalidValues(field).map((value) => replaceField('body', field, value)),
    ),
    ...(valid.body ? MALFORMED_BODIES.map((rawBody) => ({ ...valid, rawBody })) : []),
  ];
}

test.each(ENDPOINT_NAMES.filter((name) => Object.keys(ENDPOINT_SCHEMAS[name]).length > 1))(
  '%s answers invalid input with a 4xx and changes nothing',
  async (name) => {
    const expectedTables = await server.database.dumpTables();
    for (const request of listInvalidRequests(name)) {
      const { status, text } = await sendAsPermittedRole(name, request);
      expect({ request, statusClass: Math.floor(status / 100), body: JSON.parse(text) }).toEqual({
        request,
        statusClass: 4,
        body: expect.objectContaining({ code: expect.any(String), message: expect.any(String) }),
      });
    }
    expect(await server.database.dumpTables()).toBe(expectedTables);
  },
);

test.each(ENDPOINT_NAMES.filter((name) => ENDPOINT_SCHEMAS[name].body))(
  '%s never answers a random field value with a 5xx',
  async (name) => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.string({ unit: 'binary' }),
      fc.integer(),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listFields(name, 'body')),
        valueArbitrary,
        async (field, value) => {
          const valid = fixture.buildRequest(name);
          const { status } = await sendAsPermittedRole(name, {
            ...valid,
            body: { ...valid.body, [field]: value },
          });
          expect(status).toBeLessThan(500);
        },
      ),
      { numRuns: 40 },
    );
  },
);

test('the message names the field and its bound in the requested language', async () => {
  const request = fixture.buildRequest('addEvent');
  request.body.minute = 131;
  const { text } = await sendRawRequest(server, 'addEvent', request, fixture.tokens.owner, {
    'accept-language': 'pt-BR,pt;q=0.9',
  });
  expect(JSON.parse(text)).toEqual({
    code: 'invalid_input',
    field: 'minute',
    message: 'minute: O máximo é 130',
  });
});
