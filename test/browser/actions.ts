import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getSheet = (page) => page.getByRole('dialog');
export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const getVisibleByTestId = (scope, testId) =>
  scope.getByTestId(testId).filter({ visible: true });
export const getShirt = (page, number) =>
  getSheet(page).getByRole('button', { name: new RegExp(`^${number} `) });

export const tapButton = (scope, name) => getButton(scope, name).click();
export const selectTab = (page, name) => page.getByRole('tab', { name }).click();
export const selectOption = (scope, name) =>
  scope.getByRole('radio', { name, exact: true }).click();
export const fillField = (scope, label, value) =>
  scope.getByLabel(label, { exact: true }).fill(value);
export const confirmDialog = (page) =>
  page.getByTestId('confirmation').getByRole('button').last().click();

export function expectScore(page, homeGoals, awayGoals) {
  return expect(page.getByTestId('score').first()).toHaveText(`${homeGoals} – ${awayGoals}`);
}

/** Taps one of a team's pad buttons and then the shirts. */
export async function recordWithPad(page, eventLabel, team, ...shirtNumbers) {
  await tapButton(page, `${eventLabel} ${team.shortName}`);
  for (const number of shirtNumbers) await getShirt(page, number).click();
}

export async function finishMatch(page) {
  await tapButton(page, 'Finish');
  await confirmDialog(page);
}

export async function signInByEmail(page, server, email) {
  await tapButton(page, 'Sign in with e-mail');
  await fillField(page, 'E-mail', email);
  await tapButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await fillField(page, 'Six-digit code', server.inbox.getCode(email));
}

export async function signUpByEmail(page, server, displayName) {
  await signInByEmail(page, server, `${crypto.randomUUID()}@example.com`);
  await fillField(page, 'Your name', displayName);
  await tapButton(page, 'Continue');
}

/** Waits until the app's code is cached, as it is on a phone, and cuts the network. */
export async function goOffline(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), {
      timeout: 30_000,
    })
    .toBe(true);
  await page.context().setOffline(true);
}
