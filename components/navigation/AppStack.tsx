import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {t} from 'i18next';
import type {ReactElement} from 'react';

import {AccountScreen} from '../account';
import {MyEntriesScreen} from '../account/MyEntriesScreen';
import {ResetPasswordScreen} from '../account/ResetPasswordScreen';
import {SignInScreen} from '../account/SignInScreen';
import {SignUpScreen} from '../account/SignUpScreen';
import {VerifyEmailScreen} from '../account/VerifyEmailScreen';
import {DataManagerScreen} from '../dataManager';
import {EntryDetailScreen} from '../entryDetail';
import {FeedbackScreen} from '../feedback';
import {GeyserDetailScreen} from '../geyserDetail';
import {LinkPreviewScreen} from '../linkPreview';
import {LogEntryScreen} from '../logEntry';
import {OnboardingScreen} from '../onboarding';
import {QueueScreen} from '../queue';
import {SettingsScreen} from '../settings';
import {StopwatchScreen} from '../stopwatch';
import {StackHeader} from './Header';
import {HomeTabs} from './HomeTabs';
import type {StackRoutes} from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

function optionsOf({
  route: {name},
}: {
  route: {name: keyof StackRoutes};
}): NativeStackNavigationOptions {
  return name === 'Home' || name === 'Onboarding'
    ? {headerShown: false, animation: 'fade'}
    : {
        title: t(`navigation.titles.${name}`),
        header: props => <StackHeader {...props} />,
      };
}

// A native modal would cover the flash messages on iOS, so these are cards that slide up.
const SLIDE_UP: NativeStackNavigationOptions = {animation: 'slide_from_bottom'};

export function AppStack({onboarded}: {onboarded: boolean}): ReactElement {
  return (
    <Stack.Navigator screenOptions={optionsOf}>
      {onboarded ? (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
          <Stack.Screen name="GeyserDetail" component={GeyserDetailScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="MyEntries" component={MyEntriesScreen} />
          <Stack.Screen name="Queue" component={QueueScreen} />
          <Stack.Screen name="DataManager" component={DataManagerScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Group screenOptions={SLIDE_UP}>
            <Stack.Screen name="LogEntry" component={LogEntryScreen} />
            <Stack.Screen name="Stopwatch" component={StopwatchScreen} />
            <Stack.Screen name="LinkPreview" component={LinkPreviewScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
