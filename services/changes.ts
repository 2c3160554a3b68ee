export interface Change {
  /** The geysers whose entries, predictions or held ranges may differ now. */
  geyserIds: string[] | 'all';
}

/** Tells screens and caches that what the database shows has changed. */
export class Changes {
  private readonly listeners = new Set<(change: Change) => void>();

  readonly subscribe = (listener: (change: Change) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  announce(change: Change): void {
    this.listeners.forEach(listener => listener(change));
  }
}
