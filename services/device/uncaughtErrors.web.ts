export function watchUncaughtErrors(
  listener: (error: unknown, fatal: boolean) => void,
): () => void {
  const watching = new AbortController();
  const options = {signal: watching.signal};
  window.addEventListener(
    'error',
    ({error}) => {
      // The browser's own notices, such as a ResizeObserver loop, come without an error.
      if (error) {
        listener(error, true);
      }
    },
    options,
  );
  window.addEventListener(
    'unhandledrejection',
    ({reason}) => listener(reason, false),
    options,
  );
  return () => watching.abort();
}
