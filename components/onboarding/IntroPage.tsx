import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {column, space, themedStyles} from '../../stylesheets';
import {Icon, type IconName} from '../common/Icon';
import {Text} from '../common/Text';
import {Wordmark} from '../common/Wordmark';
import {Fountain} from './Fountain';

interface IntroPageProps {
  title: string;
  points: {icon: IconName; title: string; text: string}[];
  children?: ReactNode;
  actions: ReactNode;
}

export function IntroPage({
  title,
  points,
  children,
  actions,
}: IntroPageProps): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingBottom: bottom}]}>
      <View style={[styles.sky, {paddingTop: top + space.md}]}>
        <View style={styles.horizon}>
          <Wordmark size={26} />
          <Fountain size={88} />
        </View>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={column}>
        <View style={styles.points}>
          <Text variant="title">{title}</Text>
          {points.map(point => (
            <View key={point.icon} style={styles.point}>
              <Icon name={point.icon} tone="accent" size={28} />
              <View style={styles.fill}>
                <Text variant="rowTitle">{point.title}</Text>
                <Text tone="quiet">{point.text}</Text>
              </View>
            </View>
          ))}
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  sky: {backgroundColor: colors.bar},
  horizon: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.edge,
  },
  points: {padding: space.edge, gap: space.edge},
  point: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  fill: {flex: 1},
  footer: {borderTopWidth: 1, borderColor: colors.hairline},
  actions: {
    ...column,
    gap: space.xs,
    padding: space.edge,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
}));
