import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';

import type {Services} from '../../services/createServices';
import {darkTheme, lightTheme, ThemeContext} from '../../stylesheets';
import {paperThemeOf} from '../../stylesheets/libraryThemes';
import {FlashHost} from '../common/FlashHost';
import {createQueryClient, refreshOnChanges} from '../common/useLocalQuery';
import {ServicesContext} from '../common/useServices';
import {useIsDark} from '../settings/useIsDark';

const lightPaper = paperThemeOf(lightTheme);
const darkPaper = paperThemeOf(darkTheme);

function Themed({children}: {children: ReactNode}): ReactElement {
  const dark = useIsDark();
  return (
    <ThemeContext value={dark ? darkTheme : lightTheme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={dark ? darkPaper : lightPaper}>
        {children}
      </PaperProvider>
      <FlashHost />
    </ThemeContext>
  );
}

interface ProvidersProps {
  services: Services;
  children: ReactNode;
}

/** All that a screen or a shared part expects above it. */
export function Providers({services, children}: ProvidersProps): ReactElement {
  const [client] = useState(createQueryClient);
  useEffect(() => refreshOnChanges(client, services), [client, services]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>
          <Themed>{children}</Themed>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
