import { buildEndpointPath } from '@vilacopa/contract/client';
import { ENDPOINTS } from '@vilacopa/contract/endpoints';
import { ENDPOINT_SCHEMAS } from '@vilacopa/contract/schemas';
import { PAID_CHAMPIONSHIP } from './scenarios';

export const ENDPOINT_NAMES = Object.keys(ENDPOINTS);

/** A paid championship with a live match, and a well-formed request for every endpoint. */
export async function createEndpointFixture(server) {
  const driver = await server.createOpenChampionship({
    ...PAID_CHAMPIONSHIP,
    pixRecipient: 'Tesouraria Secreta',
  });
  const [manager, stranger] = [await server.signUp(), await server.signUp()];
  const rejectedEntry = await driver.registerTeam({ manager: manager.api });
  await driver.api.updateEntry({
    params: rejectedEntry,
    body: { approval: 'rejected', reason: 'Motivo reservado' },
  });
  await driver.addApprovedTeams(8, { manager: manager.api });
  await driver.drawFixtures();
  await stranger.api.followChampionship({ params: driver.params });
  const { matches, teams } = await driver.getView();
  const [match] = matches;
  const team = teams.find(({ id }) => id === match.homeTeamId);
  const [player, linkedPlayer] = team.players;
  await stranger.api.acceptInvite({
    params: await manager.api.createInvite({ params: linkedPlayer }),
  });
  await driver.sendCommand(match.id, { kind: 'startMatch' });
  const { token } = await manager.api.createInvite({ params: player });

  const idByResource = {
    championships: driver.params.id,
    entries: rejectedEntry.id,
    teams: team.id,
    players: player.id,
    matches: match.id,
    crests: team.id,
  };
  const fieldValues = {
    ...driver.settings,
    ...team,
    ...player,
    email: 'someone@example.com',
    code: '123456',
    displayName: 'Marta',
    championshipId: driver.params.id,
    txid: 'T'.repeat(25),
    number: 77,
    players: [{ ...player, number: 78 }],
    clientId: crypto.randomUUID(),
    eventId: crypto.randomUUID(),
    type: 'goal',
    minute: 5,
    absentSide: 'home',
    assignments: [{ matchId: match.id, kickoff: '2027-01-16T15:00' }],
  };

  function buildRequest(name) {
    const bodyFields = ENDPOINT_SCHEMAS[name].body?.shape;
    return {
      params: {
        id: idByResource[ENDPOINTS[name].path.split('/')[1]],
        code: driver.settings.code,
        token,
      },
      body:
        bodyFields &&
        Object.fromEntries(Object.keys(bodyFields).map((field) => [field, fieldValues[field]])),
    };
  }

  const privateValues = [
    '52998224725',
    'Tesouraria Secreta',
    'Motivo reservado',
    rejectedEntry.txid,
    manager.user.email,
    driver.owner.user.email,
  ];
  const tokens = {
    visitor: null,
    stranger: stranger.token,
    manager: manager.token,
    owner: driver.owner.token,
  };
  return { driver, tokens, buildRequest, privateValues };
}

export async function sendRawRequest(server, name, request, token, headers = {}) {
  const body = request.rawBody ?? JSON.stringify(request.body);
  const response = await fetch(server.url + buildEndpointPath(name, request), {
    method: ENDPOINTS[name].method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body,
  });
  const isStream = response.headers.get('content-type') === 'text/event-stream';
  return {
    status: response.status,
    headers: response.headers,
    text: isStream ? String(await response.body.cancel()) : await response.text(),
  };
}
