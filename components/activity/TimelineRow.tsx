import {t} from 'i18next';
import {memo} from 'react';
import {View} from 'react-native';

import type {ShownEntry} from '../../models/views';
import {parkClockOf} from '../../rules/parkTime';
import {space, themedStyles} from '../../stylesheets';
import {formatDuration} from '../common/formatTime';
import {Icon, type IconName} from '../common/Icon';
import {joinParts} from '../common/joinParts';
import {SyncMark} from '../common/Mark';
import {Text, type Tone} from '../common/Text';
import {useIsTextLarge} from '../common/useIsTextLarge';
import {observerOf, typeOf} from '../entryDetail/entryWords';
import {StatusMark} from '../entryDetail/StatusMark';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {PeekRow} from './PeekRow';

interface TallyProps {
  icon: IconName;
  tone: Tone;
  count: number;
  label: string;
}

function Tally({icon, tone, count, label}: TallyProps) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={styles.tally}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="label" tone={tone}>
        {count}
      </Text>
    </View>
  );
}

interface TimelineRowProps {
  entry: ShownEntry;
  name: string;
  justSaved: boolean;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  name,
  justSaved,
}: TimelineRowProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const {id, durationSec, uncertaintyMin, confirmCount, attachments} = entry;
  const facts = joinParts(
    typeOf(entry),
    durationSec && formatDuration(durationSec),
    observerOf(entry),
  );
  const marks = (
    <View style={isTextLarge ? styles.marksBelow : styles.marksBeside}>
      <SyncMark state={entry.syncState} />
      {entry.status !== 'active' && <StatusMark status={entry.status} />}
      {confirmCount > 0 && (
        <Tally
          icon="check-circle-outline"
          tone="success"
          count={confirmCount}
          label={t('activity.confirmations', {count: confirmCount})}
        />
      )}
      {attachments.length > 0 && (
        <Tally
          icon="image-outline"
          tone="quiet"
          count={attachments.length}
          label={t('activity.links', {count: attachments.length})}
        />
      )}
    </View>
  );
  return (
    <PeekRow
      testID={`entry-${id}`}
      entryId={id}
      style={[styles.row, justSaved && styles.justSaved]}
      onPress={() => navigation.navigate('EntryDetail', {entryId: id})}>
      <View style={styles.when}>
        <Text
          variant="figure"
          tone={entry.kind === 'note' ? 'quiet' : 'accent'}
          style={styles.clock}>
          {parkClockOf(entry.time)}
        </Text>
        {uncertaintyMin > 0 && (
          <Text variant="caption">
            {t('common.time.uncertainty', {minutes: uncertaintyMin})}
          </Text>
        )}
      </View>
      <View style={styles.fill}>
        <Text
          variant="rowTitle"
          tone={entry.status === 'hidden' ? 'quiet' : 'text'}>
          {name}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {facts}
        </Text>
        {entry.text ? (
          <Text variant="detail" tone="text" numberOfLines={2}>
            {entry.text}
          </Text>
        ) : null}
        {isTextLarge && marks}
      </View>
      {!isTextLarge && marks}
    </PeekRow>
  );
});

const useStyles = themedStyles(colors => ({
  row: {alignItems: 'flex-start'},
  justSaved: {backgroundColor: colors.panel},
  when: {minWidth: 60},
  clock: {marginTop: -3},
  fill: {flex: 1},
  marksBelow: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  marksBeside: {alignItems: 'flex-end', gap: space.xs},
  tally: {flexDirection: 'row', alignItems: 'center', gap: 2},
}));
