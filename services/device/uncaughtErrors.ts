interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
  }): void;
}

/** Takes over from React Native's handler, which closes the app. Returns a way to undo that. */
export function watchUncaughtErrors(
  listener: (error: unknown, fatal: boolean) => void,
): () => void {
  const original = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal = false) => {
    listener(error, fatal);
    original(error, false);
  });
  // A development build already tracks rejections, for its error overlay.
  if (!__DEV__) {
    (HermesInternal as Hermes).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, rejection) => listener(rejection, false),
    });
  }
  return () => ErrorUtils.setGlobalHandler(original);
}
