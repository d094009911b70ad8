import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { BackHandler, Share } from 'react-native';
import { getViewKey } from '@/queries/keys';
import { createMemoryScenarios } from '../support/memory-scenarios';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';
import { fillField, flushUpdates, pressControl, renderApp } from './render-app';

const scenarios = createMemoryScenarios();
const { backend } = scenarios;

beforeEach(() => jest.useFakeTimers());

const openChampionship = (driver, subpath = '', options = {}) =>
  renderApp({
    backend,
    session: driver.owner,
    url: `vilacopa://c/${driver.settings.code}${subpath}`,
    ...options,
  });

test('signing in leads to an empty Home', async () => {
  await renderApp({ backend, session: await scenarios.signUp(), isSignedIn: false });
  await pressControl('Sign in with e-mail');
  await fillField('E-mail', 'marta@example.com');
  await pressControl('Send code');
  await fillField('Six-digit code', '123456');
  expect(await screen.findByText('No championships yet')).toBeOnTheScreen();
});

test('creating a championship opens its dashboard as a draft', async () => {
  await renderApp({ backend, session: await scenarios.signUp() });
  await pressControl('Create championship');
  await fillField('Championship name', 'Copa do Bairro');
  await fillField('City', 'Osasco');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Open registration' })).toBeOnTheScreen();
});

test('a match is started, scored with two taps and finished', async () => {
  const { driver, match, home, getMatch } = await scenarios.createScheduledMatch();
  await openChampionship(driver, `/m/${match.id}`);
  await pressControl('Start match');
  await pressControl(`Goal ${home.shortName}`);
  await pressControl(`9 ${home.players[8].name}`);
  await pressControl('Finish');
  await pressControl('Finish');
  expect(await getMatch()).toMatchObject({ status: 'finished', homeGoals: 1 });
});

test("Android's Back button closes the picker and stays on the match", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { driver, match, home } = await scenarios.createLiveMatch();
  await openChampionship(driver, `/m/${match.id}`);
  await pressControl(`Goal ${home.shortName}`);
  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => expect(handleBackPress()).toBe(true));
  expect(screen.queryByText('Who scored?')).not.toBeOnTheScreen();
});

test.each([
  ['Standings', 'Group B'],
  ['Bracket', 'Winner of group A'],
  ['Stats', 'No goals yet'],
  ['Teams', 'União da Vila'],
])('a visitor opens the %s tab from an https link', async (tab, expectedText) => {
  const driver = await scenarios.createDrawnChampionship();
  await openChampionship(driver, '', {
    isSignedIn: false,
    url: `${backend.publicUrl}/c/${driver.settings.code}`,
  });
  await pressControl(tab, 'tab');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the share button passes the link to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const driver = await scenarios.createOpenChampionship();
  await openChampionship(driver);
  await pressControl('Share link');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`${backend.publicUrl}/c/${driver.settings.code}`),
  });
});

test('a manager registers a team and reports the PIX payment', async () => {
  const driver = await scenarios.createOpenChampionship(PAID_CHAMPIONSHIP);
  const session = await scenarios.signUp();
  await session.api.createTeam({
    body: { name: 'Beira-Rio', shortName: 'BEI', colour: '#00b4d8' },
  });
  await openChampionship(driver, '/register', { session });
  await pressControl('Register');
  await pressControl('I have paid');
  expect((await driver.api.listEntries({ params: driver.params })).items).toMatchObject([
    { paymentStatus: 'awaiting_confirmation' },
  ]);
});

test.each([
  ['Camera', /needs the camera/],
  ['Gallery', /needs your photos/],
])('denied %s access is explained and offers the settings', async (source, expectedExplanation) => {
  const { driver, home } = await scenarios.createScheduledMatch();
  const imagePicker = { pickImage: async () => ({ status: 'denied' }) };
  await renderApp({
    backend,
    session: driver.owner,
    url: `vilacopa://app/team/${home.id}`,
    services: { imagePicker },
  });
  await pressControl(source);
  expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a screen that fails to render offers a way back to Home', async () => {
  const driver = await scenarios.createDrawnChampionship();
  const { queryClient } = await openChampionship(driver);
  const logError = jest.spyOn(console, 'error').mockImplementation();
  queryClient.setQueryData(getViewKey(driver.settings.code), (view) => ({
    ...view,
    matches: null,
  }));
  await flushUpdates();
  logError.mockRestore();
  await pressControl('Back to Home');
  expect(await screen.findByText('Organising')).toBeOnTheScreen();
});
