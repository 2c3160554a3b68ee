import type {StoreApi} from 'zustand/vanilla';

import type {Settings} from '../../models/settings';
import {
  type Crash,
  MAX_CRASHES,
  MAX_EVENTS,
  type UsageEvent,
} from '../../models/telemetry';
import {HOUR, type Instant, MINUTE} from '../../models/time';
import type {Api} from '../api/client';
import type {Ports} from '../ports';
import {createCrashStore} from './crashStore';
import {describeError} from './describeError';
import {createServerSink} from './sinks';

export const SEND_INTERVAL = 5 * MINUTE;

export interface Telemetry {
  screenViewed(screen: string): void;
  /** Keeps a report for the next sending. It never throws. */
  crashed(error: unknown, fatal: boolean): Promise<void>;
}

interface TelemetryParts {
  ports: Pick<Ports, 'keyValues' | 'build' | 'telemetrySink' | 'now'>;
  api: Api;
  settings: StoreApi<Settings>;
  syncStatus: StoreApi<{lastSyncAt: Instant | null}>;
}

const faultOf = ({errorName, frames}: Crash): string =>
  [errorName, ...frames].join('\n');

export function createTelemetry({
  ports,
  api,
  settings,
  syncStatus,
}: TelemetryParts): Telemetry {
  const sink = ports.telemetrySink ?? createServerSink(api);
  const crashStore = createCrashStore(ports.keyValues);
  let events: UsageEvent[] = [];
  let screen: string | null = null;
  let triedAt = -Infinity;

  // Until onboarding is over, the user has not been told.
  const allows = (consent: 'analyticsOn' | 'crashOn'): boolean =>
    settings.getState().onboarded && settings.getState()[consent];

  const thisHour = (): Instant => Math.floor(ports.now() / HOUR) * HOUR;

  async function sendCrashes(): Promise<void> {
    const crashes = await crashStore.read();
    if (crashes.length > 0 && allows('crashOn')) {
      triedAt = ports.now();
      await sink.sendCrashes({...ports.build, crashes});
      const sent = crashes.map(faultOf);
      await crashStore.change(kept =>
        kept.filter(crash => !sent.includes(faultOf(crash))),
      );
    }
  }

  async function sendEvents(): Promise<void> {
    const sent = events;
    if (sent.length > 0) {
      triedAt = ports.now();
      await sink.sendEvents({...ports.build, events: sent});
      events = events.filter(event => !sent.includes(event));
    }
  }

  settings.subscribe(({analyticsOn, crashOn}, before) => {
    if (!analyticsOn) {
      events = [];
    }
    if (crashOn !== before.crashOn) {
      void crashStore.change(() => []);
    }
  });

  // Signal is scarce, so reports go only just after a sync has got through, and seldom.
  syncStatus.subscribe(({lastSyncAt}, before) => {
    if (
      lastSyncAt !== before.lastSyncAt &&
      Math.abs(ports.now() - triedAt) >= SEND_INTERVAL
    ) {
      // What fails stays for the next time.
      void Promise.allSettled([sendCrashes(), sendEvents()]);
    }
  });

  return {
    screenViewed(name) {
      if (name !== screen && allows('analyticsOn')) {
        const event: UsageEvent = {
          name: 'screen_viewed',
          screen: name,
          time: thisHour(),
        };
        events = [...events, event].slice(-MAX_EVENTS);
      }
      screen = name;
    },

    async crashed(error, fatal) {
      if (allows('crashOn')) {
        const crash = {
          ...describeError(error),
          screen,
          fatal,
          time: thisHour(),
        };
        await crashStore.change(kept =>
          [
            ...kept.filter(other => faultOf(other) !== faultOf(crash)),
            crash,
          ].slice(-MAX_CRASHES),
        );
      }
    },
  };
}
