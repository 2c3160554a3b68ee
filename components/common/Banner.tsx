import type {ReactElement} from 'react';
import {View} from 'react-native';

import {sizes, space, themedStyles, useTheme} from '../../stylesheets';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text, type Tone} from './Text';
import {useIsTextLarge} from './useIsTextLarge';

const LOOKS = {
  info: {icon: 'information-outline', tone: 'text', ground: 'panel'},
  success: {icon: 'check-circle-outline', tone: 'success', ground: 'panel'},
  warning: {icon: 'alert-outline', tone: 'warning', ground: 'warningPanel'},
  error: {icon: 'alert-circle-outline', tone: 'danger', ground: 'dangerPanel'},
} satisfies Record<string, {icon: IconName; tone: Tone; ground: Tone}>;

export interface Offer {
  label: string;
  onPress(): unknown;
}

interface BannerProps {
  text: string;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  action?: Offer;
  /** Square, to run from edge to edge. */
  flush?: boolean;
}

export function Banner({
  text,
  kind = 'info',
  icon,
  action,
  flush,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();
  const look = LOOKS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[
        styles.banner,
        flush ? styles.flush : styles.rounded,
        {backgroundColor: colors[look.ground]},
      ]}>
      <Icon name={icon ?? look.icon} tone={look.tone} size={20} />
      <Text variant="detail" tone={look.tone} style={styles.text}>
        {text}
      </Text>
      {action && (
        <View style={isTextLarge ? styles.actionBelow : styles.actionBeside}>
          <Button kind="plain" style={styles.action} {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  flush: {paddingHorizontal: space.edge},
  rounded: {paddingHorizontal: space.md, borderRadius: sizes.radius},
  text: {flex: 1, paddingVertical: space.sm},
  action: {marginRight: -space.md},
  actionBeside: {maxWidth: '45%'},
  actionBelow: {width: '100%', alignItems: 'flex-end'},
}));
