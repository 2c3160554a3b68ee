import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {enableScreens, screensEnabled} from 'react-native-screens';

import {ActivityScreen} from '../activity';
import {ForYouScreen} from '../forYou';
import {GeysersScreen} from '../geysers';
import {PredictionsScreen} from '../predictions';
import {WebcamScreen} from '../webcam';
import {TabHeader} from './Header';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

// The default on phones. In the browser it takes hidden tabs out of the keyboard's reach.
if (!screensEnabled()) {
  enableScreens();
}

const Tabs = createBottomTabNavigator<TabRoutes>();

const OPTIONS: BottomTabNavigationOptions = {
  header: ({options}) => <TabHeader right={options.headerRight} />,
};

// It listens for saved entries.
const ALWAYS_MOUNTED: BottomTabNavigationOptions = {lazy: false};

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={ALWAYS_MOUNTED}
      />
      <Tabs.Screen name="ForYou" component={ForYouScreen} />
      <Tabs.Screen name="Geysers" component={GeysersScreen} />
      <Tabs.Screen name="Predictions" component={PredictionsScreen} />
      <Tabs.Screen name="Webcam" component={WebcamScreen} />
    </Tabs.Navigator>
  );
}
