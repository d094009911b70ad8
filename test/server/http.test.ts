import { sendRawRequest } from '../support/endpoint-requests';
import { setUpTestServer } from '../support/test-server';

const THREE_REQUESTS_PER_MINUTE = { RATE_LIMIT_SCALE: '0.001' };

async function searchFromAddresses(server, addresses) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push(
      (
        await sendRawRequest(server, 'searchChampionships', {}, null, {
          'x-forwarded-for': address,
        })
      ).status,
    );
  }
  return statuses;
}

describe('with default settings', () => {
  const server = setUpTestServer();

  test('an unchanged poll is a 304', async () => {
    const request = { params: (await server.createDraft()).settings };
    const { headers } = await sendRawRequest(server, 'getChampionshipView', request);
    const { status } = await sendRawRequest(server, 'getChampionshipView', request, null, {
      'if-none-match': headers.get('etag'),
    });
    expect(status).toBe(304);
  });

  test('responses carry security headers and no CORS grant', async () => {
    const { headers } = await sendRawRequest(server, 'getHealth', {}, null, {
      origin: 'https://other.example',
    });
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  test('a queue of 200 commands drains', async () => {
    const { addEvent, getMatch } = await server.createLiveMatch();
    for (let index = 0; index < 200; index += 1) await addEvent();
    expect((await getMatch()).homeGoals).toBe(200);
  });

  test('500 visitors behind one address can search and read', async () => {
    const driver = await server.createOpenChampionship();
    const visit = async () =>
      (await server.visitor.searchChampionships({ query: { q: driver.settings.code } })) &&
      driver.getView();
    const results = await Promise.allSettled(Array.from({ length: 500 }, visit));
    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  });
});

describe('without a trusted proxy', () => {
  const server = setUpTestServer(THREE_REQUESTS_PER_MINUTE);

  test('X-Forwarded-For does not evade the rate limit', async () => {
    expect(
      await searchFromAddresses(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4']),
    ).toEqual([200, 200, 200, 429]);
  });
});

describe('behind a trusted proxy', () => {
  const server = setUpTestServer({ ...THREE_REQUESTS_PER_MINUTE, TRUSTED_PROXIES: '127.0.0.1' });

  test('the limit applies to the address that the proxy appended', async () => {
    const addresses = ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
    expect(await searchFromAddresses(server, addresses)).toEqual([200, 200, 200, 429, 200]);
  });
});
