import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import {
  APP_SCHEME,
  buildChampionshipPath,
  buildInvitePath,
  buildMatchPath,
} from '@vilacopa/contract/links';
import { createURL, getInitialURL } from 'expo-linking';
import type { RootStackParams } from './types';

const CHAMPIONSHIP_PATH = buildChampionshipPath(':code');
const parse = { code: (code: string) => code.toUpperCase() };

function buildSubpath(suffix: string) {
  return { path: `${CHAMPIONSHIP_PATH}/${suffix}`, parse };
}

// The `app/` prefix keeps pages from colliding with API routes on the same origin.
const config = {
  initialRouteName: 'Home' as const,
  screens: {
    Home: '',
    SignIn: 'app/sign-in',
    Account: 'app/account',
    CreateChampionship: 'app/new',
    MyTeams: 'app/teams',
    TeamEditor: 'app/team/:teamId?',
    PasteSquad: 'app/team/:teamId/paste',
    Invite: buildInvitePath(':token'),
    Championship: {
      path: CHAMPIONSHIP_PATH,
      parse,
      screens: {
        Matches: '',
        Standings: 'standings',
        Bracket: 'bracket',
        Stats: 'stats',
        Teams: 'teams',
      },
    },
    Match: { path: buildMatchPath(':code', ':matchId'), parse },
    Team: buildSubpath('teams/:teamId'),
    EditChampionship: buildSubpath('edit'),
    Registrations: buildSubpath('registrations'),
    RegisterTeam: buildSubpath('register'),
    Entry: buildSubpath('entries/:entryId'),
    Draw: buildSubpath('draw'),
    Knockout: buildSubpath('knockout'),
    Schedule: buildSubpath('schedule'),
  },
};

/** Inserts the dashboard below a championship's inner screen, so that Back from a link leads there. */
const getStateWithDashboard: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const route = state?.routes.at(-1);
  if (!route?.params || !('code' in route.params) || route.name === 'Championship') return state;
  return {
    index: 2,
    routes: [
      { name: 'Home' },
      { name: 'Championship', params: { code: route.params.code } },
      route,
    ],
  };
};

export function createLinking(publicUrl: string): LinkingOptions<RootStackParams> {
  return {
    prefixes: [`${APP_SCHEME}://`, createURL('/'), publicUrl],
    config,
    // The default drops the link if the native lookup takes more than 150 ms.
    getInitialURL,
    getStateFromPath: getStateWithDashboard,
  };
}
