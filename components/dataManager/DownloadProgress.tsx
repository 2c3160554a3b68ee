import {t} from 'i18next';
import {type ReactElement, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {parkDayOf} from '../../rules/parkTime';
import {space, themedStyles} from '../../stylesheets';
import {Button} from '../common/Button';
import {flashSuccess} from '../common/flash';
import {formatDay} from '../common/formatTime';
import {joinParts} from '../common/joinParts';
import {ProgressBar} from '../common/ProgressBar';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {useToday} from '../common/useNow';
import {useServices} from '../common/useServices';

/** The download that is under way or was cut off, wherever it was started. */
export function DownloadProgress(): ReactElement | null {
  const styles = useStyles();
  const {downloads} = useServices();
  const {request, state, fraction, trouble} = useStore(downloads.status);
  const nameOf = useGeyserName();
  const today = useToday();
  const ending = useRef<'done' | 'cancelled'>('done');

  useEffect(
    () =>
      downloads.status.subscribe((status, before) => {
        if (before.request && !status.request) {
          flashSuccess(t(`dataManager.download.${ending.current}`));
          ending.current = 'done';
        }
      }),
    [downloads],
  );

  if (!request) {
    return null;
  }
  const lastDay = parkDayOf(request.span.to - 1);
  const range = t('dataManager.download.range', {
    from: formatDay(parkDayOf(request.span.from), 'date'),
    to: formatDay(lastDay < today ? lastDay : today, 'date'),
  });
  const isCut = state === 'interrupted';
  return (
    <View style={[styles.panel, isCut && styles.cut]}>
      <Text variant="rowTitle">
        {isCut
          ? t('dataManager.download.interrupted')
          : t('dataManager.download.running', {
              percent: Math.floor(fraction * 100),
            })}
      </Text>
      <Text variant="detail">
        {joinParts(request.geyserId && nameOf(request.geyserId), range)}
      </Text>
      <ProgressBar
        label={t('common.download.running')}
        fraction={fraction}
        tone={isCut ? 'warning' : 'accent'}
      />
      {isCut && trouble && (
        <Text variant="detail" tone="warning" role="alert">
          {t(`activity.syncTrouble.${trouble}`)}{' '}
          {t('dataManager.download.resumes')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          kind="plain"
          label={t('dataManager.download.cancel')}
          onPress={() => {
            ending.current = 'cancelled';
            downloads.cancel();
          }}
        />
        {isCut && (
          <Button
            label={t('dataManager.download.resume')}
            onPress={downloads.resume}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    gap: space.xs,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    backgroundColor: colors.panel,
  },
  cut: {backgroundColor: colors.warningPanel},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
}));
