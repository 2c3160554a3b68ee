import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import {t} from 'i18next';
import {memo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {column, sizes, space, themedStyles} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import {Wordmark} from '../common/Wordmark';
import {HeaderMenu} from './HeaderMenu';
import {SyncButton, UploadCount} from './SyncControls';

interface BarProps {
  left: ReactNode;
  right: ReactNode;
  children: ReactNode;
}

function Bar({left, right, children}: BarProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const demo = useStore(useServices().sync.status, ({site}) => site.demo);
  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      <View style={styles.line}>
        <View style={styles.side}>{left}</View>
        <View style={styles.middle}>
          {children}
          {demo && (
            <Text
              variant="caption"
              tone="warning"
              maxFontSizeMultiplier={1}
              style={styles.demo}>
              {t('navigation.demo')}
            </Text>
          )}
        </View>
        <View style={[styles.side, styles.right]}>{right}</View>
      </View>
    </View>
  );
}

interface TabHeaderProps {
  right?: (props: {canGoBack: boolean}) => ReactNode;
}

export const TabHeader = memo(function TabHeader({right}: TabHeaderProps) {
  return (
    <Bar
      left={
        <>
          <SyncButton />
          <UploadCount />
        </>
      }
      right={
        <>
          {right?.({canGoBack: false})}
          <HeaderMenu />
        </>
      }>
      <Wordmark />
    </Bar>
  );
});

export function StackHeader({
  navigation,
  options,
}: NativeStackHeaderProps): ReactElement {
  const slidUp = options.animation === 'slide_from_bottom';
  return (
    <Bar
      left={
        <IconButton
          icon={slidUp ? 'close' : 'arrow-left'}
          label={t(slidUp ? 'common.close' : 'navigation.back')}
          tone="onBar"
          onPress={navigation.goBack}
        />
      }
      right={options.headerRight?.({canGoBack: true})}>
      <Text
        variant="heading"
        tone="onBar"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {options.title}
      </Text>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.bar},
  line: {
    ...column,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  side: {
    flex: 1,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
  },
  right: {justifyContent: 'flex-end'},
  middle: {flexShrink: 1, alignItems: 'center'},
  demo: {
    paddingHorizontal: 6,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.warningPanel,
  },
}));
