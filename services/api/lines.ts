/** Gathers arriving text into lines, and has them handled one after another. */
export class Lines {
  private unfinished = '';
  private handled: Promise<void> = Promise.resolve();
  private readonly handle: (line: string) => Promise<void>;

  constructor(handle: (line: string) => Promise<void>) {
    this.handle = handle;
  }

  readonly add = (text: string): void => {
    const [first, ...others] = text.split('\n');
    this.unfinished += first;
    for (const next of others) {
      const line = this.unfinished;
      this.unfinished = next;
      if (line) {
        this.handled = this.handled.then(() => this.handle(line));
        // `done` reports it.
        this.handled.catch(() => undefined);
      }
    }
  };

  /** Rejects with the first failure, after which no line was handled. */
  done(): Promise<void> {
    return this.handled;
  }
}
