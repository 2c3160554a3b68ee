import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../../stylesheets';
import {Text} from '../common/Text';
import {formatSize} from './storageWords';

interface SizeLineProps {
  label: string;
  bytes: number;
  isSum?: boolean;
}

export function SizeLine({label, bytes, isSum}: SizeLineProps): ReactElement {
  const variant = isSum ? 'rowTitle' : 'body';
  return (
    <View accessible style={styles.line}>
      <Text variant={variant} style={styles.fill}>
        {label}
      </Text>
      <Text variant={variant}>{formatSize(bytes)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.md},
  fill: {flex: 1},
});
