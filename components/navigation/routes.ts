import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Activity: undefined;
  ForYou: undefined;
  Geysers: undefined;
  Predictions: undefined;
  Webcam: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  EntryDetail: {entryId: string};
  GeyserDetail: {geyserId: string};
  /** `entryId` edits an entry, and `writeSeq` mends a failed write. */
  LogEntry:
    | {
        entryId?: string;
        writeSeq?: number;
        geyserId?: string;
        stopwatchId?: string;
      }
    | undefined;
  Stopwatch: {stopwatchId?: string} | undefined;
  SignIn: undefined;
  SignUp: {email?: string} | undefined;
  VerifyEmail: {email: string};
  ResetPassword: {email?: string} | undefined;
  Account: undefined;
  MyEntries: undefined;
  Queue: undefined;
  DataManager: undefined;
  Settings: undefined;
  Feedback: undefined;
  LinkPreview: {url: string};
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Home'>
>;

export type ScreenNavigation = StackProps<keyof StackRoutes>['navigation'];
