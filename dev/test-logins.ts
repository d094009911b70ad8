export const TEST_LOGINS = {
  organiser: { email: 'organiser@vilacopa.test', displayName: 'Marta Ribeiro' },
  manager: { email: 'manager@vilacopa.test', displayName: 'Jair Moura' },
  player: { email: 'player@vilacopa.test', displayName: 'Carlos Eduardo' },
  newcomer: { email: 'newcomer@vilacopa.test', displayName: 'Bia Nogueira' },
} as const;

export type TestRole = keyof typeof TEST_LOGINS;

/** Registered only by the development server. */
export const TEST_LOGIN_PATH = '/dev/sessions';
