import { DomainError } from '@vilacopa/engine/errors';
import { MAILER } from '../../server/src/mail/mailer';
import { expectErrorCode } from '../support/describe-backends';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
let email;
beforeEach(() => {
  email = `${crypto.randomUUID()}@example.com`;
});

async function requestCode() {
  await server.visitor.requestSignInCode({ body: { email } });
  return server.inbox.getCode(email);
}

const submitCode = (code, fields = {}) =>
  server.visitor.createSession({ body: { email, code, ...fields } });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

test('the address and the code are accepted as people type them', async () => {
  const code = await requestCode();
  const { user } = await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`, {
    email: ` ${email.toUpperCase()} `,
  });
  expect(user.email).toBe(email);
});

test('a code is single-use, even when requests race', async () => {
  const code = await requestCode();
  const results = await Promise.allSettled([submitCode(code), submitCode(code), submitCode(code)]);
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('the fifth attempt can succeed', async () => {
  const code = await requestCode();
  await Promise.allSettled([1, 2, 3, 4].map(() => submitCode(getWrongCode(code))));
  await expect(submitCode(code)).resolves.toHaveProperty('token');
});

test('five wrong attempts invalidate the code', async () => {
  const code = await requestCode();
  await Promise.allSettled([1, 2, 3, 4, 5].map(() => submitCode(getWrongCode(code))));
  await expectErrorCode(submitCode(code), 'sign_in_code_expired');
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode();
  await server.database.runQuery(
    `update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
  );
  await expectErrorCode(submitCode(code), 'sign_in_code_expired');
});

test('the sixth code for one address is rate-limited', async () => {
  for (let index = 0; index < 5; index += 1) await requestCode();
  await expect(requestCode()).rejects.toMatchObject({ status: 429 });
});

test('undelivered codes do not count towards the limit', async () => {
  const sendMail = jest
    .spyOn(server.app.get(MAILER), 'sendMail')
    .mockRejectedValue(new DomainError('mail_unavailable'));
  for (let index = 0; index < 6; index += 1)
    await expectErrorCode(requestCode(), 'mail_unavailable');
  sendMail.mockRestore();
  await expect(submitCode(await requestCode())).resolves.toHaveProperty('token');
});

test('signing in again keeps the account and its name', async () => {
  const { user } = await submitCode(await requestCode(), { displayName: 'Marta' });
  expect((await submitCode(await requestCode(), { displayName: 'Outra' })).user).toEqual(user);
});

test('codes are stored hashed', async () => {
  const code = await requestCode();
  expect(await server.database.dumpTables()).not.toContain(`>${code}<`);
});

test('session and invite tokens are stored hashed', async () => {
  const { driver, home } = await server.createScheduledMatch();
  const invite = await driver.api.createInvite({ params: home.players[0] });
  expect(await server.database.dumpTables()).not.toMatch(
    new RegExp(`${driver.owner.token}|${invite.token}`),
  );
});

test('an expired session is rejected', async () => {
  const { api } = await server.signUp();
  await server.database.runQuery('update sessions set expires_at = now()');
  await expectErrorCode(api.getAccount(), 'unauthenticated');
});

test('an invite expires after seven days', async () => {
  const { driver, home } = await server.createScheduledMatch();
  const invite = await driver.api.createInvite({ params: home.players[0] });
  await server.database.runQuery(`update invites set expires_at = expires_at - interval '7 days'`);
  await expectErrorCode(driver.api.acceptInvite({ params: invite }), 'invite_not_found');
});

test('deleting an account erases its e-mail address, name and PIX key', async () => {
  const owner = await server.signUp('Genoveva Albuquerque');
  await server.createDrawnChampionship({ ...PAID_CHAMPIONSHIP, owner });
  await owner.api.deleteAccount();
  expect(await server.database.dumpTables()).not.toMatch(
    new RegExp(`${owner.user.email}|Genoveva|52998224725`),
  );
});
