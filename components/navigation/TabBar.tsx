import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import Activity from '../../assets/icons/activity.svg';
import ForYou from '../../assets/icons/forYou.svg';
import Geysers from '../../assets/icons/geysers.svg';
import Predictions from '../../assets/icons/predictions.svg';
import Webcam from '../../assets/icons/webcam.svg';
import {column, fonts, themedStyles, useTheme} from '../../stylesheets';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import type {TabRoutes} from './routes';

const ICONS = {Activity, ForYou, Geysers, Predictions, Webcam};

interface TabProps {
  name: keyof TabRoutes;
  routeKey: string;
  active: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function Tab({name, routeKey, active, navigation}: TabProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const Drawing = ICONS[name];

  function open(): void {
    // Lists listen for this, to scroll back to their top.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!active) {
      navigation.navigate(name);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      onPress={open}
      style={styles.tab}>
      <View style={[styles.pill, active && styles.activePill]}>
        <Drawing
          width={22}
          height={22}
          color={active ? colors.bar : colors.onBar}
        />
      </View>
      <Text
        variant="caption"
        tone="onBar"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={active && styles.activeLabel}>
        {t(`navigation.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({key, name}, index) => (
          <Tab
            key={key}
            routeKey={key}
            name={name as keyof TabRoutes}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.bar},
  tabs: {...column, flexDirection: 'row'},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 4},
  pill: {
    width: 52,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activePill: {backgroundColor: colors.onBar},
  activeLabel: {fontFamily: fonts.bold},
}));
