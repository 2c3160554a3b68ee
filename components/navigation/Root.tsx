import {
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {t} from 'i18next';
import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import type {Services} from '../../services/createServices';
import {darkTheme, lightTheme, useTheme} from '../../stylesheets';
import {navigationThemeOf} from '../../stylesheets/libraryThemes';
import {useServices} from '../common/useServices';
import {CrashBoundary} from '../crash/CrashBoundary';
import {SettingsUpkeep} from '../settings/SettingsUpkeep';
import {AppStack} from './AppStack';
import {Providers} from './Providers';
import type {StackRoutes, TabRoutes} from './routes';

const lightNavigation = navigationThemeOf(lightTheme);
const darkNavigation = navigationThemeOf(darkTheme);

/** Where a phone on its side has its notch and bars. Each screen sees to the top and bottom. */
const SIDES = ['left', 'right'] as const;

interface NavigationProps {
  initialState?: InitialState;
}

function Navigation({initialState}: NavigationProps): ReactElement {
  const {dark, colors} = useTheme();
  const services = useServices();
  const onboarded = useStore(services.settings.store, now => now.onboarded);
  const container = useNavigationContainerRef<StackRoutes & TabRoutes>();
  const lastViewed = useRef<string>(undefined);

  useEffect(() => {
    if (onboarded) {
      services.start();
    }
  }, [onboarded, services]);

  function noteScreenView(): void {
    const route = container.getCurrentRoute();
    if (route && route.key !== lastViewed.current) {
      lastViewed.current = route.key;
      services.telemetry.screenViewed(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={container}
      initialState={initialState}
      theme={dark ? darkNavigation : lightNavigation}
      documentTitle={{formatter: () => t('common.appName')}}
      onReady={noteScreenView}
      onStateChange={noteScreenView}>
      <SafeAreaView
        edges={SIDES}
        style={[styles.fill, {backgroundColor: colors.page}]}>
        <AppStack onboarded={onboarded} />
      </SafeAreaView>
    </NavigationContainer>
  );
}

export function Root({
  services,
  initialState,
}: NavigationProps & {services: Services}): ReactElement {
  return (
    <Providers services={services}>
      <SettingsUpkeep />
      <CrashBoundary>
        <Navigation initialState={initialState} />
      </CrashBoundary>
    </Providers>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
