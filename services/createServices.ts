import {type CoreServices, createCore} from './createCore';
import type {Ports} from './ports';
import {loadSettings, type SettingsService} from './settings';

export interface Services extends CoreServices {
  settings: SettingsService;
  /** Begins automatic syncing. Until then, nothing is fetched unless it is asked for. */
  start(): void;
}

/** Reads only the phone's own storage, so that launch never waits for the network. */
export async function createServices(ports: Ports): Promise<Services> {
  const core = await createCore(ports);
  const settings = await loadSettings(ports.keyValues);

  return {
    ...core,
    settings,
    start() {
      core.sync.start();
    },
    async close() {
      await core.close();
    },
  };
}
