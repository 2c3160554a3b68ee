import {StartupError} from './startupError';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 2000;

let claim: Promise<void> | null = null;

function holdUntilPageCloses(): Promise<void> {
  return new Promise((granted, refused) => {
    navigator.locks
      .request('database', {signal: AbortSignal.timeout(WAIT_MS)}, () => {
        granted();
        return new Promise<never>(() => {});
      })
      .catch(() => {
        claim = null;
        refused(
          new StartupError('other_tab', 'The app is open in another tab.'),
        );
      });
  });
}

/** Makes this tab the database's only user, and asks the browser not to evict it. */
export async function claimStorage(): Promise<void> {
  if (!window.isSecureContext) {
    throw new StartupError(
      'insecure_page',
      'The app needs an https address, or localhost, to store data.',
    );
  }
  await (claim ??= holdUntilPageCloses());
  // Not awaited: Firefox asks the user, and launch must not wait for the answer.
  void navigator.storage.persist();
}
