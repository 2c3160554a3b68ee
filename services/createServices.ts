import {type CoreServices, createCore} from './createCore';
import {loadLogging, type Logging} from './logging';
import type {Ports} from './ports';
import {createPredictions, type Predictions} from './predictions';
import {loadSettings, type SettingsService} from './settings';
import {createTelemetry, type Telemetry} from './telemetry';
import {createWebcam, type WebcamService} from './webcam';

export interface Services extends CoreServices {
  predictions: Predictions;
  settings: SettingsService;
  logging: Logging;
  telemetry: Telemetry;
  webcam: WebcamService;
  /** Begins automatic syncing. Until then, nothing is fetched unless it is asked for. */
  start(): void;
}

/** Reads only the phone's own storage, so that launch never waits for the network. */
export async function createServices(ports: Ports): Promise<Services> {
  const core = await createCore(ports);
  const settings = await loadSettings(ports.keyValues);
  const logging = await loadLogging({...core, settings});

  return {
    ...core,
    predictions: createPredictions(core),
    settings,
    logging,
    telemetry: createTelemetry({
      ports,
      api: core.api,
      settings: settings.store,
      syncStatus: core.sync.status,
    }),
    webcam: createWebcam(core.api, ports.serverUrl),
    start() {
      core.sync.start();
    },
    async close() {
      await logging.written();
      await core.close();
    },
  };
}
