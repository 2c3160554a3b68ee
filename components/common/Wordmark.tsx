import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import Plume from '../../assets/icons/geysers.svg';
import {fonts, useTheme} from '../../stylesheets';
import {Text} from './Text';

/** For the blue of the bars. */
export function Wordmark({size = 19}: {size?: number}): ReactElement {
  const {colors} = useTheme();
  const lettering = {fontSize: size, lineHeight: size * 1.3};
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={[styles.line, {gap: size / 5}]}>
      <Plume width={size * 1.15} height={size * 1.15} color={colors.onBar} />
      <Text tone="onBar" allowFontScaling={false} style={lettering}>
        <Text tone="onBar" style={[lettering, styles.bold]}>
          {t('navigation.wordmark.first')}
        </Text>
        {t('navigation.wordmark.second')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  bold: {fontFamily: fonts.bold},
});
