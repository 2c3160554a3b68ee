import type {BrowserContext} from '@playwright/test';

/** One running clock for a test's server and all of its devices. */
export class Clock {
  private offset: number;
  private readonly followers = new Set<BrowserContext>();

  constructor(start: number) {
    this.offset = start - Date.now();
  }

  readonly now = () => Date.now() + this.offset;

  /** Jumps ahead. A device's timers that fall due on the way fire once. */
  async advance(ms: number) {
    this.offset += ms;
    await Promise.all(
      [...this.followers].map(context => context.clock.fastForward(ms)),
    );
  }

  async drive(context: BrowserContext, skew: number) {
    await context.clock.install({time: this.now() + skew});
    this.followers.add(context);
    context.once('close', () => this.followers.delete(context));
  }
}
