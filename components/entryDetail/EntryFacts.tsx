import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {parkClockOf} from '../../rules/parkTime';
import {space} from '../../stylesheets';
import {formatDuration, formatLength} from '../common/formatTime';
import {SyncMark} from '../common/Mark';
import {Text} from '../common/Text';
import {observerOf, timeCaptionsOf, typeOf} from './entryWords';
import {StatusMark} from './StatusMark';
import type {EntryRecord} from './useEntry';

function Fact({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="label">{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  );
}

interface EntryFactsProps {
  record: EntryRecord;
  /** The popup's form: it has the time, and leaves out the status. */
  withTime?: boolean;
}

export function EntryFacts({
  record: {entry, sincePrevious},
  withTime,
}: EntryFactsProps): ReactElement {
  return (
    <View style={styles.grid}>
      {withTime && (
        <Fact
          label={t('entry.facts.time')}
          value={[parkClockOf(entry.time), ...timeCaptionsOf(entry)].join(' ')}
        />
      )}
      <Fact label={t('entry.facts.type')} value={typeOf(entry)} />
      {entry.kind === 'eruption' && (
        <Fact
          label={t('entry.facts.duration')}
          value={
            entry.durationSec
              ? formatDuration(entry.durationSec)
              : t('entry.facts.notTimed')
          }
        />
      )}
      <Fact label={t('entry.facts.observer')} value={observerOf(entry)} />
      <Fact
        label={t('entry.facts.confirmations')}
        value={String(entry.confirmCount)}
      />
      <Fact
        label={t('entry.facts.sincePrevious')}
        value={
          sincePrevious === null
            ? t('entry.facts.unknown')
            : formatLength(sincePrevious)
        }
      />
      {!withTime && (
        <View accessible style={styles.fact}>
          <Text variant="label">{t('entry.facts.status')}</Text>
          <View style={styles.marks}>
            <StatusMark status={entry.status} />
            <SyncMark state={entry.syncState} showSynced />
          </View>
        </View>
      )}
      {!withTime && entry.flagCount > 0 && (
        <Fact label={t('entry.facts.flags')} value={String(entry.flagCount)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm},
  fact: {width: '50%', paddingRight: space.xs},
  value: {marginRight: space.md},
  marks: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: 2},
});
