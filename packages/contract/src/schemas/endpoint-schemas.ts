import { z } from 'zod';
import type { EndpointName } from '../endpoints';
import {
  createSessionSchema,
  requestSignInCodeSchema,
  sessionSchema,
  updateAccountSchema,
  userSchema,
} from './account';
import {
  championshipSettingsSchema,
  codeParamsSchema,
  createChampionshipSchema,
  updateChampionshipSchema,
} from './championship';
import { createEntrySchema, entryWithTeamSchema, updateEntrySchema } from './entry';
import { myChampionshipsSchema, searchPageSchema, searchQuerySchema } from './listing';
import {
  addEventSchema,
  commandSchema,
  editEventSchema,
  eventReferenceSchema,
  finishMatchSchema,
  recordWalkoverSchema,
  scheduleMatchesSchema,
  scheduleMatchSchema,
} from './match';
import { createListSchema, emptyResponseSchema, idParamsSchema, instantSchema } from './primitives';
import {
  createPlayerSchema,
  createTeamSchema,
  importPlayersSchema,
  inviteParamsSchema,
  inviteSchema,
  managedPlayerSchema,
  managedTeamSchema,
  playerWithTeamSchema,
} from './team';
import { championshipViewSchema, streamFrameSchema, writeResultSchema } from './view';

export interface EndpointSchema {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  response: z.ZodType;
}

const viewWrite = { params: idParamsSchema, response: writeResultSchema };
const writeWithoutResult = { params: idParamsSchema, response: emptyResponseSchema };

export const ENDPOINT_SCHEMAS = {
  getHealth: { response: z.object({ status: z.literal('ok'), serverTime: instantSchema }) },

  requestSignInCode: { body: requestSignInCodeSchema, response: emptyResponseSchema },
  createSession: { body: createSessionSchema, response: sessionSchema },
  deleteSession: { response: emptyResponseSchema },

  getAccount: { response: userSchema },
  updateAccount: { body: updateAccountSchema, response: userSchema },
  deleteAccount: { response: emptyResponseSchema },
  listMyChampionships: { response: myChampionshipsSchema },
  listMyTeams: { response: createListSchema(managedTeamSchema) },
  listMyPlayers: { response: createListSchema(playerWithTeamSchema) },

  searchChampionships: { query: searchQuerySchema, response: searchPageSchema },
  createChampionship: { body: createChampionshipSchema, response: championshipSettingsSchema },
  getChampionshipView: { params: codeParamsSchema, response: championshipViewSchema },
  streamChampionship: { params: idParamsSchema, response: streamFrameSchema },
  getChampionshipSettings: { params: idParamsSchema, response: championshipSettingsSchema },
  updateChampionship: {
    params: idParamsSchema,
    body: updateChampionshipSchema,
    response: championshipSettingsSchema,
  },
  deleteChampionship: writeWithoutResult,
  openRegistration: viewWrite,
  closeRegistration: viewWrite,
  drawGroups: viewWrite,
  generateKnockout: viewWrite,
  scheduleMatches: { ...viewWrite, body: scheduleMatchesSchema },
  followChampionship: writeWithoutResult,
  unfollowChampionship: writeWithoutResult,

  listEntries: { params: idParamsSchema, response: createListSchema(entryWithTeamSchema) },
  createEntry: { body: createEntrySchema, response: entryWithTeamSchema },
  updateEntry: { params: idParamsSchema, body: updateEntrySchema, response: entryWithTeamSchema },
  deleteEntry: writeWithoutResult,

  createTeam: { body: createTeamSchema, response: managedTeamSchema },
  updateTeam: {
    params: idParamsSchema,
    body: createTeamSchema.partial(),
    response: managedTeamSchema,
  },
  deleteTeam: writeWithoutResult,
  uploadCrest: { params: idParamsSchema, response: z.object({ crestUrl: z.string() }) },
  deleteCrest: writeWithoutResult,
  getCrest: { params: idParamsSchema, response: z.file() },

  createPlayer: { params: idParamsSchema, body: createPlayerSchema, response: managedPlayerSchema },
  importPlayers: {
    params: idParamsSchema,
    body: importPlayersSchema,
    response: createListSchema(managedPlayerSchema),
  },
  updatePlayer: {
    params: idParamsSchema,
    body: createPlayerSchema.partial(),
    response: managedPlayerSchema,
  },
  deletePlayer: writeWithoutResult,
  createInvite: { params: idParamsSchema, response: inviteSchema },
  getInvite: { params: inviteParamsSchema, response: playerWithTeamSchema },
  acceptInvite: { params: inviteParamsSchema, response: playerWithTeamSchema },
  unlinkPlayer: writeWithoutResult,

  scheduleMatch: { ...viewWrite, body: scheduleMatchSchema },
  startMatch: { ...viewWrite, body: commandSchema },
  cancelStart: { ...viewWrite, body: commandSchema },
  startHalfTime: { ...viewWrite, body: commandSchema },
  startSecondHalf: { ...viewWrite, body: commandSchema },
  addEvent: { ...viewWrite, body: addEventSchema },
  editEvent: { ...viewWrite, body: editEventSchema },
  removeEvent: { ...viewWrite, body: eventReferenceSchema },
  undoEvent: { ...viewWrite, body: eventReferenceSchema },
  finishMatch: { ...viewWrite, body: finishMatchSchema },
  recordWalkover: { ...viewWrite, body: recordWalkoverSchema },
  reopenMatch: { ...viewWrite, body: commandSchema },
} satisfies Record<EndpointName, EndpointSchema>;

type Schemas = typeof ENDPOINT_SCHEMAS;
type RequestSchemas<Name extends EndpointName> = Omit<Schemas[Name], 'response'>;

/** The `params`, `query` and `body` that a client sends. */
export type EndpointRequest<Name extends EndpointName> = {
  [Part in keyof RequestSchemas<Name>]: z.input<RequestSchemas<Name>[Part]>;
};

/** The request after validation and normalization. */
export type ParsedRequest<Name extends EndpointName> = {
  [Part in keyof RequestSchemas<Name>]: z.output<RequestSchemas<Name>[Part]>;
};

export type EndpointResponse<Name extends EndpointName> = z.output<Schemas[Name]['response']>;
