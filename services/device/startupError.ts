export type StartupReason =
  /** The browser's database is open in another tab. */
  | 'other_tab'
  /** Browsers give storage only to https pages and to localhost. */
  | 'insecure_page'
  /** The phone app was built without a usable server address. */
  | 'server_setting';

/** A reason that the app cannot start, which the user or the builder can mend. */
export class StartupError extends Error {
  constructor(
    readonly reason: StartupReason,
    message: string,
  ) {
    super(message);
    this.name = 'StartupError';
  }
}
