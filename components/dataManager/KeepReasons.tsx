import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {KeepReason} from '../../rules/storage';
import {space} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {joinParts} from '../common/joinParts';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {keepReasonWords} from './storageWords';

/** Why a month cannot be deleted. */
export function KeepReasons({reasons}: {reasons: KeepReason[]}): ReactElement {
  const nameOf = useGeyserName();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name="lock-outline" tone="quiet" size={16} />
      </View>
      <Text variant="detail" style={styles.fill}>
        {joinParts(...reasons.map(reason => keepReasonWords(reason, nameOf)))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.xs},
  icon: {paddingTop: 2},
  fill: {flex: 1},
});
