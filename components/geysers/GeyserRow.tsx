import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {Geyser} from '../../models/geyser';
import {space, themedStyles} from '../../stylesheets';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {StarButton} from './StarButton';

interface GeyserRowProps {
  geyser: Geyser;
  detail: string;
}

export const GeyserRow = memo(function GeyserRow({
  geyser,
  detail,
}: GeyserRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        testID={`geyser-${geyser.id}`}
        onPress={() =>
          navigation.navigate('GeyserDetail', {geyserId: geyser.id})
        }
        style={styles.words}>
        <Text variant="rowTitle">{geyser.name}</Text>
        <Text variant="detail">{detail}</Text>
      </Touchable>
      <StarButton geyser={geyser} />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: {flex: 1, paddingLeft: space.edge, paddingVertical: space.sm},
}));
