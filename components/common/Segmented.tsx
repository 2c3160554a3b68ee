import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {sizes, space, themedStyles} from '../../stylesheets';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  /** Two to a line, for long labels. */
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A choice of one among a few. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
  style,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, wrap && styles.wrapped, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              wrap ? styles.half : styles.share,
              chosen && styles.chosen,
            ]}>
            <Text
              variant={chosen ? 'strong' : 'body'}
              tone={chosen ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={wrap ? undefined : 1.3}
              centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: {
    flexDirection: 'row',
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  wrapped: {flexWrap: 'wrap'},
  option: {
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: sizes.radius,
  },
  share: {flex: 1},
  half: {width: '50%'},
  chosen: {backgroundColor: colors.accent},
}));
