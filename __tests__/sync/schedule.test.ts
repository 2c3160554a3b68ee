import {MINUTE, SECOND} from '../../models/time';
import {NO_SIGNAL, PORTAL_PAGE} from '../support/transport';
import {worldForEachTest} from '../support/world';

const t = worldForEachTest();
const paths = () => t.phone.requests.map(({url}) => url.split('?')[0]);

/** Resolves when the sync that `trigger` must start has ended. */
function syncAfter(trigger: () => unknown) {
  t.phone.requests.length = 0;
  return new Promise<void>(resolve => {
    const stop = t.phone.app.sync.status.subscribe((state, before) => {
      if (before.running && !state.running) {
        stop();
        resolve();
      }
    });
    trigger();
  });
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});
afterEach(() => jest.useRealTimers());

describe('3. when syncs run', () => {
  test('on launch, on saving, on returning to the app, and once a minute', async () => {
    await syncAfter(() => t.phone.app.start());
    expect(paths()).toEqual(['/sync']);

    await syncAfter(() => t.phone.log());
    expect(paths()).toEqual(['/batch', '/sync']);

    await syncAfter(() => jest.advanceTimersByTime(MINUTE));
    expect(paths()).toEqual(['/sync']);

    t.phone.device.foreground.set(false);
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
    expect(paths()).toEqual(['/sync']);
    await syncAfter(() => t.phone.device.foreground.set(true));
    expect(paths()).toEqual(['/sync']);
  });

  test('the queue drains when the connection returns, though not behind a portal', async () => {
    t.phone.device.online.set(false);
    t.phone.app.start();
    await t.phone.log();

    t.phone.intercept('/batch', async () => PORTAL_PAGE);
    await syncAfter(() => t.phone.device.online.set(true));
    expect(await t.phone.app.queue.counts()).toEqual({pending: 1, failed: 0});

    await syncAfter(() => jest.advanceTimersByTime(2 * SECOND));
    expect(await t.world.server.entries()).toHaveLength(1);
  });

  test('one runs at a time, and reading and saving go on during it', async () => {
    let others: Promise<void>[] = [];
    t.phone.requests.length = 0;
    t.phone.intercept('/sync', async (_request, forward) => {
      others = [t.phone.sync(), t.phone.sync()];
      await t.phone.log();
      expect(await t.phone.entries()).toHaveLength(1);
      expect(paths()).toEqual(['/sync']);
      return forward();
    });
    await t.phone.sync();
    await Promise.all(others);
    expect(paths()).toEqual(['/sync', '/batch', '/sync']);
  });

  test('retries back off, each by a random part of a doubling wait', async () => {
    const waits: number[] = [];
    t.phone.device.random = () => 0.5;
    await t.phone.restart();
    for (let failure = 0; failure < 8; failure++) {
      t.phone.intercept('/sync', () => Promise.reject(NO_SIGNAL));
    }
    await syncAfter(() => t.phone.app.start());
    for (let retry = 0; retry < 7; retry++) {
      const before = Date.now();
      await syncAfter(() => jest.advanceTimersToNextTimer());
      waits.push((Date.now() - before) / SECOND);
    }
    expect(waits).toEqual([1.5, 3, 6, 12, 24, 45, 45]);
  });
});
