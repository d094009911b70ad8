/** Inclusive bounds shared by the engine, the request schemas and the forms. */
export const LIMITS = {
  championshipNameLength: { min: 3, max: 60 },
  cityLength: { min: 2, max: 60 },
  displayNameLength: { min: 1, max: 60 },
  teamNameLength: { min: 2, max: 40 },
  playerNameLength: { min: 1, max: 60 },
  venueLength: { min: 1, max: 80 },
  reasonLength: { min: 1, max: 280 },
  noteLength: { min: 1, max: 280 },
  feeCents: { min: 0, max: 1_000_000 },
  halfMinutes: { min: 10, max: 45 },
  yellowCardLimit: { min: 2, max: 5 },
  shirtNumber: { min: 1, max: 99 },
  minute: { min: 0, max: 130 },
  stoppage: { min: 0, max: 30 },
  penalties: { min: 0, max: 99 },
  squadSize: { max: 60 },
  eventsPerMatch: { max: 500 },
  crestBytes: { max: 5 * 1024 * 1024 },
  crestPixels: { max: 25_000_000 },
  crestSidePixels: { max: 512 },
} as const;

export const CHAMPIONSHIP_CODE_LENGTH = 6;
export const SHORT_NAME_LENGTH = 3;
export const TXID_LENGTH = 25;
export const GROUP_SIZE = 4;
export const QUALIFIERS_PER_GROUP = 2;
