import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Switch} from 'react-native-paper';

import {sizes, space, themedStyles} from '../../stylesheets';
import {Icon, type IconName} from './Icon';
import {Text, type Tone} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  children: ReactNode;
}

/** A full-width line of a list, with a hairline below. It is a button if it has `onPress`. */
export function Row({children, style, ...rest}: RowProps): ReactElement {
  const styles = useStyles();
  return rest.onPress ? (
    <Touchable style={[styles.row, style]} {...rest}>
      {children}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={[styles.row, style]}>
      {children}
    </View>
  );
}

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  onPress(): unknown;
}

export function LinkRow({
  title,
  detail,
  icon,
  tone,
  onPress,
}: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row onPress={() => onPress()}>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} size={24} />}
      <View style={styles.fill}>
        <Text variant="rowTitle" tone={tone}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Row>
  );
}

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The whole row takes the tap. Screen readers get the switch alone. */
export function SwitchRow({
  title,
  detail,
  value,
  onChange,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.switchRow, style]}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.switchText}>
        <Text variant="rowTitle">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Touchable>
      <Switch
        // The native switch does not read `aria-label`.
        accessibilityLabel={title}
        hitSlop={space.edge}
        value={value}
        onValueChange={next => void onChange(next)}
      />
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  /** Stands at the right, such as a count pill. */
  children?: ReactNode;
}

export function SectionHeader({
  title,
  children,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="heading" style={styles.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  fill: {flex: 1},
  switchRow: {paddingVertical: 0},
  switchText: {flex: 1, justifyContent: 'center', paddingVertical: space.md},
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingTop: space.edge,
    paddingBottom: space.xs,
    backgroundColor: colors.page,
  },
}));
