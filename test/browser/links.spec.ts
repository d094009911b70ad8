import sharp from 'sharp';
import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  selectOption,
  signUpByEmail,
  tapButton,
} from './actions';
import { expect, test } from './fixtures';

test("a championship's name stays text in the link preview", async ({ server, openDashboard }) => {
  const name = `</title><b>"Taça" $& $'`;
  const page = await openDashboard(await server.createOpenChampionship({ name }), '', null, {
    javaScriptEnabled: false,
  });
  await expect(page).toHaveTitle(name);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', name);
  await expect(page.locator('meta[property="og:description"]')).toHaveAttribute(
    'content',
    'Registration · São Paulo',
  );
});

test('Back from a match link leads to the dashboard and then Home, with no sign-in', async ({
  server,
  openMatch,
}) => {
  const page = await openMatch(await server.createLiveMatch(), null);
  await page.getByTestId('score').waitFor();
  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Standings' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Open by code')).toBeVisible();
});

test('Open by code accepts a pasted link', async ({ server, openApp }) => {
  const { settings } = await server.createDraft();
  const page = await openApp('/');
  await tapButton(page, 'Continue as visitor');
  await tapButton(page, 'Open by code');
  await fillField(page, 'Code or link', `Veja: ${server.url}/c/${settings.code.toLowerCase()}`);
  await tapButton(page, 'Open');
  await expect(getText(page, settings.code)).toBeVisible();
});

test('a visitor who follows a championship signs in and returns to it', async ({
  server,
  openApp,
}) => {
  await server.createOpenChampionship({ name: 'Taça São João' });
  const page = await openApp('/');
  await tapButton(page, 'Continue as visitor');
  await fillField(page, 'Search by name or code', 'taca sao');
  await page.getByRole('button', { name: 'Taça São João' }).click();
  await tapButton(page, 'Follow');
  await signUpByEmail(page, server, 'Bia');
  await expect(getButton(page, 'Unfollow')).toBeVisible();
});

test('a write refetches a list whose first request is still pending', async ({
  server,
  openApp,
}) => {
  const { settings } = await server.createOpenChampionship();
  const page = await openApp('/health', (await server.createDraft()).owner);
  const leavePending = () => undefined;
  await page.route('**/me/championships', leavePending, { times: 1 });
  await page.goto(`/c/${settings.code}`);
  const listResponse = page.waitForResponse('**/me/championships', { timeout: 10_000 });
  await tapButton(page, 'Follow');
  expect(await (await listResponse).json()).toMatchObject({ followed: [{ id: settings.id }] });
});

test('a group table downloads as a picture', async ({ server, openDashboard }) => {
  const page = await openDashboard(await server.createDrawnChampionship(), '/standings', null);
  await tapButton(page, 'Share as a picture: Group A');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Download picture');
  const picture = sharp(await (await download).path());
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1080 });
  expect((await picture.stats()).entropy).toBeGreaterThan(1);
});

test('the chosen language survives a restart', async ({ openApp }) => {
  const page = await openApp('/app/account');
  await selectOption(page, 'Português');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Conta' })).toBeVisible();
});

test('signing out revokes the token', async ({ server, openApp }) => {
  const session = await server.signUp();
  const page = await openApp('/app/account', session);
  await tapButton(page, 'Sign out');
  await expect(getButton(page, 'Continue as visitor')).toBeVisible();
  await expect(session.api.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('deleting the account removes its row', async ({ server, openApp }) => {
  const session = await server.signUp();
  const page = await openApp('/app/account', session);
  await tapButton(page, 'Delete account');
  await confirmDialog(page);
  await expect(getButton(page, 'Continue as visitor')).toBeVisible();
  expect(
    await server.database.runQuery('select 1 from users where id = $1', [session.user.id]),
  ).toEqual([]);
});
