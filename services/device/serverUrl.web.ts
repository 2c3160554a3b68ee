/** The browser build talks to the server that it came from. */
export function serverUrl(): string {
  return window.location.origin;
}
