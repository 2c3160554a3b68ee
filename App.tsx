import {type ReactElement, useEffect, useState} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {Root} from './components/navigation/Root';
import {Splash, StartupFailure} from './components/onboarding/Startup';
import {createServices, type Services} from './services/createServices';
import {openDevicePorts} from './services/device/ports';
import {startTranslation} from './translation';
import {otherLanguages} from './translation/otherLanguages';

startTranslation(otherLanguages);

type Launch = {services: Services} | {error: unknown};

/** Reads only the phone's own storage, so it never waits for the network. */
const launch = (): Promise<Launch> =>
  openDevicePorts()
    .then(createServices)
    .then(
      services => ({services}),
      (error: unknown) => ({error}),
    );

// Android can mount the app again in the same process, which must not open a second set of services.
let launching = launch();

export default function App(): ReactElement {
  const [outcome, setOutcome] = useState<Launch | null>(null);

  useEffect(() => {
    if (!outcome) {
      void launching.then(setOutcome);
    }
  }, [outcome]);

  function retry(): void {
    launching = launch();
    setOutcome(null);
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {!outcome ? (
        <Splash />
      ) : 'services' in outcome ? (
        <Root services={outcome.services} />
      ) : (
        <StartupFailure error={outcome.error} onRetry={retry} />
      )}
    </SafeAreaProvider>
  );
}
