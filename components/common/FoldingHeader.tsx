import type {ReactElement} from 'react';
import {View} from 'react-native';

import {space, themedStyles} from '../../stylesheets';
import {CountPill} from './CountPill';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface FoldingHeaderProps {
  title: string;
  detail?: string;
  count: number;
  isOpen: boolean;
  onToggle(): void;
}

/** Heads a group of rows, and folds them away when tapped. */
export function FoldingHeader({
  title,
  detail,
  count,
  isOpen,
  onToggle,
}: FoldingHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.line}>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
        <CountPill count={count} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
}));
