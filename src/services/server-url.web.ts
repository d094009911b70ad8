/** The web build is served by the API's own server. */
export function getServerUrl(): string {
  return window.location.origin;
}
