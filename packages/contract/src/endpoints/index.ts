/** Every policy except `public` requires a session; services check the role on the loaded row. */
export type AccessPolicy =
  'public' | 'user' | 'owner' | 'manager' | 'ownerOrManager' | 'managerOrPlayer';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: AccessPolicy;
}

/** Separate from ENDPOINT_SCHEMAS so that clients can call the API without loading zod. */
export const ENDPOINTS = {
  getHealth: { method: 'GET', path: '/health', access: 'public' },

  requestSignInCode: { method: 'POST', path: '/auth/code', access: 'public' },
  createSession: { method: 'POST', path: '/auth/session', access: 'public' },
  deleteSession: { method: 'DELETE', path: '/auth/session', access: 'user' },

  getAccount: { method: 'GET', path: '/me', access: 'user' },
  updateAccount: { method: 'PATCH', path: '/me', access: 'user' },
  deleteAccount: { method: 'DELETE', path: '/me', access: 'user' },
  listMyChampionships: { method: 'GET', path: '/me/championships', access: 'user' },
  listMyTeams: { method: 'GET', path: '/me/teams', access: 'user' },
  listMyPlayers: { method: 'GET', path: '/me/players', access: 'user' },

  searchChampionships: { method: 'GET', path: '/championships', access: 'public' },
  createChampionship: { method: 'POST', path: '/championships', access: 'user' },
  getChampionshipView: { method: 'GET', path: '/championships/:code', access: 'public' },
  streamChampionship: { method: 'GET', path: '/championships/:id/stream', access: 'public' },
  getChampionshipSettings: { method: 'GET', path: '/championships/:id/settings', access: 'owner' },
  updateChampionship: { method: 'PATCH', path: '/championships/:id', access: 'owner' },
  deleteChampionship: { method: 'DELETE', path: '/championships/:id', access: 'owner' },
  openRegistration: { method: 'POST', path: '/championships/:id/open', access: 'owner' },
  closeRegistration: { method: 'POST', path: '/championships/:id/close', access: 'owner' },
  drawGroups: { method: 'POST', path: '/championships/:id/draw', access: 'owner' },
  generateKnockout: { method: 'POST', path: '/championships/:id/knockout', access: 'owner' },
  scheduleMatches: { method: 'POST', path: '/championships/:id/schedule', access: 'owner' },
  followChampionship: { method: 'PUT', path: '/championships/:id/follow', access: 'user' },
  unfollowChampionship: { method: 'DELETE', path: '/championships/:id/follow', access: 'user' },

  listEntries: { method: 'GET', path: '/championships/:id/entries', access: 'user' },
  createEntry: { method: 'POST', path: '/entries', access: 'manager' },
  updateEntry: { method: 'PATCH', path: '/entries/:id', access: 'ownerOrManager' },
  deleteEntry: { method: 'DELETE', path: '/entries/:id', access: 'manager' },

  createTeam: { method: 'POST', path: '/teams', access: 'user' },
  updateTeam: { method: 'PATCH', path: '/teams/:id', access: 'manager' },
  deleteTeam: { method: 'DELETE', path: '/teams/:id', access: 'manager' },
  uploadCrest: { method: 'POST', path: '/teams/:id/crest', access: 'manager' },
  deleteCrest: { method: 'DELETE', path: '/teams/:id/crest', access: 'manager' },
  getCrest: { method: 'GET', path: '/crests/:id', access: 'public' },

  createPlayer: { method: 'POST', path: '/teams/:id/players', access: 'manager' },
  importPlayers: { method: 'POST', path: '/teams/:id/players/import', access: 'manager' },
  updatePlayer: { method: 'PATCH', path: '/players/:id', access: 'manager' },
  deletePlayer: { method: 'DELETE', path: '/players/:id', access: 'manager' },
  createInvite: { method: 'POST', path: '/players/:id/invite', access: 'manager' },
  getInvite: { method: 'GET', path: '/invites/:token', access: 'public' },
  acceptInvite: { method: 'POST', path: '/invites/:token/accept', access: 'user' },
  unlinkPlayer: { method: 'DELETE', path: '/players/:id/link', access: 'managerOrPlayer' },

  scheduleMatch: { method: 'PATCH', path: '/matches/:id', access: 'owner' },
  startMatch: { method: 'POST', path: '/matches/:id/start', access: 'owner' },
  cancelStart: { method: 'POST', path: '/matches/:id/cancel-start', access: 'owner' },
  startHalfTime: { method: 'POST', path: '/matches/:id/half-time', access: 'owner' },
  startSecondHalf: { method: 'POST', path: '/matches/:id/second-half', access: 'owner' },
  addEvent: { method: 'POST', path: '/matches/:id/events', access: 'owner' },
  editEvent: { method: 'POST', path: '/matches/:id/edit-event', access: 'owner' },
  removeEvent: { method: 'POST', path: '/matches/:id/remove-event', access: 'owner' },
  undoEvent: { method: 'POST', path: '/matches/:id/undo', access: 'owner' },
  finishMatch: { method: 'POST', path: '/matches/:id/finish', access: 'owner' },
  recordWalkover: { method: 'POST', path: '/matches/:id/walkover', access: 'owner' },
  reopenMatch: { method: 'POST', path: '/matches/:id/reopen', access: 'owner' },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;

export const STREAM_HEARTBEAT_INTERVAL_MS = 10_000;

export const SEARCH_PAGE_SIZE = 20;
