import {NavigationContainer} from '@react-navigation/native';
import {timeoutManager} from '@tanstack/react-query';
import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {Providers} from '../../components/navigation/Providers';
import {Root} from '../../components/navigation/Root';
import type {StackRoutes, TabRoutes} from '../../components/navigation/routes';
import type {Services} from '../../services/createServices';
import {startTranslation} from '../../translation';

startTranslation({});

// The cache drops unused results after some minutes, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

const TABS = ['Activity', 'ForYou', 'Geysers', 'Predictions', 'Webcam'];

interface Route {
  name: keyof StackRoutes | keyof TabRoutes;
  params?: object;
}

async function renderSettled(element: ReactElement) {
  const rendered = render(<SafeAreaProvider>{element}</SafeAreaProvider>);
  await act(async () => undefined);
  return rendered;
}

function stateAt(route: Route) {
  if (route.name === 'Onboarding') {
    return undefined;
  }
  return TABS.includes(route.name)
    ? {routes: [{name: 'Home', state: {routes: [route]}}]}
    : {index: 1, routes: [{name: 'Home'}, route]};
}

/** The whole app, opened at a tab or a stack screen. It is past onboarding unless that is the route. */
export async function renderApp(
  services: Services,
  route: Route = {name: 'Activity'},
) {
  await services.settings.update({onboarded: route.name !== 'Onboarding'});
  return renderSettled(
    <Root services={services} initialState={stateAt(route)} />,
  );
}

/** One part, with the providers that it expects and no screens to go to. */
export const renderWithServices = (services: Services, part: ReactElement) =>
  renderSettled(
    <Providers services={services}>
      <NavigationContainer>{part}</NavigationContainer>
    </Providers>,
  );
