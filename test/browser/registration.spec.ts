import decodeQrCode from 'jsqr';
import { parsePix } from 'pix-utils';
import sharp from 'sharp';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';
import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  selectOption,
  selectTab,
  signUpByEmail,
  tapButton,
} from './actions';
import { expect, test } from './fixtures';

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function pickCrest(page) {
  const buffer = await sharp({
    create: { width: 800, height: 1600, channels: 4, background: '#00aa5580' },
  })
    .png()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Gallery');
  await (await fileChooser).setFiles({ name: 'crest.png', mimeType: 'image/png', buffer });
}

async function createPendingEntry(server) {
  const driver = await server.createOpenChampionship(PAID_CHAMPIONSHIP);
  const manager = await server.signUp();
  return { driver, manager, entry: await driver.registerTeam({ manager: manager.api }) };
}

test('a new organiser and a new manager get from an empty Home to an approved, paid team with a crest', async ({
  server,
  openApp,
}) => {
  const organiser = await openApp('/');
  await signUpByEmail(organiser, server, 'Marta');
  await tapButton(organiser, 'Create championship');
  await fillField(organiser, 'Championship name', 'Taça de Verão');
  await fillField(organiser, 'City', 'Osasco');
  await fillField(organiser, 'Registration fee (R$)', 'R$ 1.350,00');
  await fillField(organiser, 'PIX key', '51998259765');
  await tapButton(organiser, 'Save');
  await expect(organiser.getByRole('alert')).toContainText('can be a CPF or a mobile number');
  await selectOption(organiser, 'Mobile');
  await tapButton(organiser, 'Save');
  await tapButton(organiser, 'Open registration');
  await tapButton(organiser, 'Registrations');
  await tapButton(organiser, 'Invite teams');
  await expect(getText(organiser, 'Link copied')).toBeVisible();

  const manager = await openApp(await readClipboard(organiser));
  await tapButton(manager, 'Register team');
  await signUpByEmail(manager, server, 'Jair');
  await tapButton(manager, 'Create team');
  await fillField(manager, 'Team name', 'Beira-Rio');
  await tapButton(manager, 'Continue');
  await pickCrest(manager);
  await getButton(manager, 'Remove crest').waitFor();
  await tapButton(manager, 'Paste a squad');
  await fillField(manager, 'Player list', 'Elenco\n\n10 - João (meia)\nCareca;9;FW');
  await tapButton(manager, 'Add 2 players');
  await tapButton(manager, 'Done');
  await tapButton(manager, 'Register');
  await expect(getText(manager, 'PIX key: +5551998259765')).toBeVisible();
  await tapButton(manager, 'I have paid');

  await expect(organiser.getByTestId('entry-card')).toContainText('R$ 1.350,00 · Reported as paid');
  await tapButton(organiser, 'Confirm payment');
  await expect(getButton(organiser, 'Confirm payment')).toBeHidden();
  await tapButton(organiser, 'Approve');
  await expect(getText(manager, 'Approved')).toBeVisible();
  const crestUrl = await organiser.getByTestId('entry-card').locator('img').getAttribute('src');
  expect(await sharp(await (await fetch(crestUrl)).arrayBuffer()).metadata()).toMatchObject({
    width: 256,
    height: 512,
    hasAlpha: true,
  });
});

test('the QR code decoded from a screenshot equals the copied PIX code', async ({
  server,
  openDashboard,
}) => {
  const { driver, manager, entry } = await createPendingEntry(server);
  const page = await openDashboard(driver, `/entries/${entry.id}`, manager, {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  await tapButton(page, 'Copy PIX code');
  const { data, info } = await sharp(
    await page.getByRole('img', { name: 'PIX QR code' }).screenshot(),
  )
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const decodedText = decodeQrCode(new Uint8ClampedArray(data), info.width, info.height).data;
  expect(decodedText).toBe(await readClipboard(page));
  expect(parsePix(decodedText)).toMatchObject({
    pixKey: '52998224725',
    transactionAmount: 350,
    txid: entry.txid,
  });
});

test('PIX is no longer offered once the championship is full', async ({
  server,
  openDashboard,
}) => {
  const { driver, manager, entry } = await createPendingEntry(server);
  const page = await openDashboard(driver, `/entries/${entry.id}`, manager);
  await expect(getButton(page, 'Copy PIX code')).toBeVisible();
  await driver.addApprovedTeams(8);
  await expect(getButton(page, 'Copy PIX code')).toBeHidden();
});

test('a manager whose team was left out still reaches its entry after the draw', async ({
  server,
  openDashboard,
}) => {
  const { driver, manager, entry } = await createPendingEntry(server);
  await driver.addApprovedTeams(8);
  await driver.drawFixtures();
  const page = await openDashboard(driver, '', manager);
  await page.getByRole('button', { name: 'Your registration' }).click();
  await expect(getText(page, `PIX id (txid): ${entry.txid}`)).toBeVisible();
});

test('a manager sees the reason for a rejection', async ({ server, openDashboard }) => {
  const { driver, manager, entry } = await createPendingEntry(server);
  const [organiserPage, managerPage] = [
    await openDashboard(driver, '/registrations'),
    await openDashboard(driver, `/entries/${entry.id}`, manager),
  ];
  await tapButton(organiserPage, `Reject or change ${entry.team.name}`);
  await fillField(organiserPage, 'Reason for rejecting the team', 'Só veteranos');
  await tapButton(organiserPage, 'Reject team');
  await expect(managerPage.getByRole('alert')).toHaveText('Rejected: Só veteranos');
});

test('a failed crest upload can be retried', async ({ server, openApp }) => {
  const { manager, entry } = await createPendingEntry(server);
  const page = await openApp(`/app/team/${entry.teamId}`, manager);
  await page.context().route('**/crest', (route) => route.abort(), { times: 1 });
  await pickCrest(page);
  await tapButton(page, 'Upload failed, retry');
  await expect(getButton(page, 'Remove crest')).toBeVisible();
});

test('a used shirt number is reported beside its field and the input is kept', async ({
  server,
  openApp,
}) => {
  const { manager, entry } = await createPendingEntry(server);
  const page = await openApp(`/app/team/${entry.teamId}`, manager);
  await tapButton(page, 'Add player');
  await fillField(page, 'Name or nickname', 'Novato');
  await fillField(page, 'Shirt number', '9');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Careca already wears number 9');
  await expect(page.getByLabel('Name or nickname')).toHaveValue('Novato');
});

test('an invited player signs up, finds the championship and sees their own goals', async ({
  server,
  openApp,
}) => {
  const { driver, home, addEvent } = await server.createLiveMatch();
  await addEvent({ playerId: home.players[0].id });
  const manager = await openApp(`/app/team/${home.id}`, driver.owner);
  await manager.getByRole('button', { name: /^1 / }).click();
  await manager.getByRole('button', { name: 'Invite this player' }).click();
  await expect(getText(manager, 'Link copied')).toBeVisible();

  const player = await openApp(await readClipboard(manager));
  await tapButton(player, 'Accept invite');
  await signUpByEmail(player, server, 'Carlos');
  await player.getByRole('button', { name: `You play for ${home.name}` }).click();
  await selectTab(player, 'Stats');
  await expect(player.getByRole('button', { name: /^You .*Goal: 1/ })).toBeVisible();
});

test('leaving a form with unsaved input asks first', async ({ server, openDashboard }) => {
  const page = await openDashboard(await server.createDraft(), '/edit');
  await fillField(page, 'City', 'Recife');
  await tapButton(page, 'Back');
  await tapButton(page, 'Cancel');
  await expect(page.getByLabel('City')).toHaveValue('Recife');
});

test('a draft can be deleted', async ({ server, openDashboard }) => {
  const page = await openDashboard(await server.createDraft());
  await tapButton(page, 'Manage championship');
  await tapButton(page, 'Delete draft');
  await confirmDialog(page);
  await expect(getText(page, 'No championships yet')).toBeVisible();
});
