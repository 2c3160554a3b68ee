import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {SyncState} from '../../models/views';
import {sizes, space, themedStyles, useTheme} from '../../stylesheets';
import {Icon, type IconName} from './Icon';
import {Text, type Tone} from './Text';

const GROUNDS = {
  quiet: 'panel',
  success: 'panel',
  warning: 'warningPanel',
  danger: 'dangerPanel',
} satisfies Record<string, Tone>;

interface MarkLook {
  icon: IconName;
  tone: keyof typeof GROUNDS;
}

/** A state, as an icon and a word. */
export function Mark({
  icon,
  tone,
  label,
}: MarkLook & {label: string}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.mark, {backgroundColor: colors[GROUNDS[tone]]}]}>
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const SYNC_LOOKS: Record<SyncState, MarkLook> = {
  synced: {icon: 'cloud-check-outline', tone: 'success'},
  pending: {icon: 'cloud-upload-outline', tone: 'warning'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
};

interface SyncMarkProps {
  state: SyncState;
  showSynced?: boolean;
}

export function SyncMark({
  state,
  showSynced,
}: SyncMarkProps): ReactElement | null {
  return state === 'synced' && !showSynced ? null : (
    <Mark {...SYNC_LOOKS[state]} label={t(`common.syncState.${state}`)} />
  );
}

const useStyles = themedStyles(() => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: sizes.radius,
  },
  label: {flexShrink: 1},
}));
