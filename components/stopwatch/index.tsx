import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {HOUR, SECOND} from '../../models/time';
import {isForgotten, isRunning} from '../../rules/stopwatch';
import {space, themedStyles} from '../../stylesheets';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {ConfirmDialog} from '../common/Dialog';
import {formatMoment} from '../common/formatTime';
import {Page} from '../common/Page';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {NotStoredBanner} from '../logEntry/NotStoredBanner';
import type {StackProps} from '../navigation/routes';
import {Face} from './Face';
import {useElapsedSec} from './useElapsedSec';

export function StopwatchScreen({
  navigation,
  route,
}: StackProps<'Stopwatch'>): ReactElement {
  const styles = useStyles();
  const {logging} = useServices();
  const now = useNow();
  const geyserName = useGeyserName();
  const [draftId, setDraftId] = useState(route.params?.stopwatchId);
  const [isAsking, setAsking] = useState(false);
  const draft = useStore(logging.store, ({drafts}) =>
    drafts.find(({id}) => id === draftId),
  );
  const stopwatch = draft?.stopwatch ?? null;
  const seconds = useElapsedSec(stopwatch);
  const running = isRunning(stopwatch);
  const time = stopwatch ? formatMoment(stopwatch.startedAt, now) : '';

  function startOrStop(): void {
    const id = draft?.id ?? logging.begin();
    setDraftId(id);
    if (running) {
      logging.stopStopwatch(id);
    } else {
      logging.startStopwatch(id);
    }
  }

  function handOver(id: string): void {
    logging.applyStopwatch(id);
    navigation.popTo('LogEntry', {stopwatchId: id}, {merge: true});
  }

  return (
    <Page>
      <NotStoredBanner />
      <View style={styles.dial}>
        {draft?.form.geyserId ? (
          <Text variant="title" centred>
            {geyserName(draft.form.geyserId)}
          </Text>
        ) : null}
        <Face
          seconds={seconds}
          allowFontScaling={false}
          style={[styles.face, seconds >= HOUR / SECOND && styles.withHours]}
        />
        <Text tone="quiet" centred>
          {stopwatch
            ? t(`logging.stopwatch.${running ? 'running' : 'stopped'}`, {time})
            : t('logging.stopwatch.ready')}
        </Text>
      </View>
      {isForgotten(seconds) ? (
        <Banner kind="warning" text={t('logging.stopwatch.forgotten')} />
      ) : (
        <Text variant="detail" centred>
          {t(
            `logging.stopwatch.${stopwatch && !running ? 'useHint' : 'keepsRunning'}`,
          )}
        </Text>
      )}
      <Button
        large
        kind={running ? 'danger' : stopwatch ? 'secondary' : 'primary'}
        icon={running ? 'stop' : 'play'}
        label={t(
          `logging.stopwatch.${running ? 'stop' : stopwatch ? 'resume' : 'start'}`,
        )}
        onPress={startOrStop}
        style={styles.main}
      />
      <View style={styles.pair}>
        <Button
          large
          kind="secondary"
          label={t('logging.stopwatch.reset')}
          disabled={!stopwatch}
          onPress={() => setAsking(true)}
          style={styles.half}
        />
        <Button
          large
          label={t('logging.stopwatch.use')}
          disabled={!stopwatch}
          onPress={() => draft && handOver(draft.id)}
          style={styles.half}
        />
      </View>
      <ConfirmDialog
        visible={isAsking}
        destructive
        title={t('logging.stopwatch.resetTitle')}
        text={t('logging.stopwatch.resetText', {time})}
        confirmLabel={t('logging.stopwatch.reset')}
        cancelLabel={t('logging.draft.keep')}
        onDismiss={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          return draft && logging.resetStopwatch(draft.id);
        }}
      />
    </Page>
  );
}

const useStyles = themedStyles(() => ({
  dial: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  face: {fontSize: 84, lineHeight: 100},
  withHours: {fontSize: 68},
  main: {minHeight: 96},
  pair: {flexDirection: 'row', gap: space.md},
  half: {flex: 1},
}));
