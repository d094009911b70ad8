/** The browser storage of a device on which `session` is signed in. */
export function buildStorageState(serverUrl, session) {
  const localStorage = session
    ? [
        {
          name: 'vilacopa.session',
          value: JSON.stringify({ token: session.token, user: session.user }),
        },
      ]
    : [];
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}
