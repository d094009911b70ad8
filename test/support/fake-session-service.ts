/** Returns a fixed user for any code and accepts any token. */
export function createFakeSessionService({ token, user }) {
  return {
    requestCode: async () => undefined,
    createSession: async () => ({ token, user }),
    getUser: async () => user,
    deleteSession: async () => undefined,
  };
}
