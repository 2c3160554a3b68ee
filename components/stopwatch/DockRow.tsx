import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Draft} from '../../models/draft';
import {timeOf} from '../../rules/drafts';
import {isForgotten, isRunning} from '../../rules/stopwatch';
import {space, themedStyles} from '../../stylesheets';
import {Button, IconButton} from '../common/Button';
import {formatMoment} from '../common/formatTime';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useGeyserName} from '../common/useGeysers';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {Face} from './Face';
import {useElapsedSec} from './useElapsedSec';

export const DOCK_ROW_HEIGHT = 56;

interface DockRowProps {
  draft: Draft;
  onOpen(): void;
  onDiscard(): void;
}

function stateOf({stopwatch, purpose}: Draft, seconds: number) {
  if (isRunning(stopwatch)) {
    return isForgotten(seconds) ? 'forgotten' : 'running';
  }
  return purpose.is === 'new' ? 'unsaved' : 'unsavedChanges';
}

/** A stopwatch, or an entry that has not been saved yet. */
export function DockRow({
  draft,
  onOpen,
  onDiscard,
}: DockRowProps): ReactElement {
  const styles = useStyles();
  const {logging} = useServices();
  const geyserName = useGeyserName();
  const seconds = useElapsedSec(draft.stopwatch);
  const time = formatMoment(timeOf(draft), useNow());
  const {geyserId} = draft.form;
  const name = geyserId ? geyserName(geyserId) : t('logging.dock.unnamed');
  const state = stateOf(draft, seconds);

  return (
    <View testID="dock-row" style={styles.row}>
      <Touchable onPress={onOpen} style={styles.open}>
        {draft.stopwatch ? (
          <Face seconds={seconds} style={styles.lead} />
        ) : (
          <Icon name="pencil-outline" tone="accent" />
        )}
        <View style={styles.words}>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text
            variant="detail"
            tone={state === 'running' ? 'quiet' : 'warning'}
            numberOfLines={1}>
            {t(`logging.dock.${state}`, {time})}
          </Text>
        </View>
      </Touchable>
      {state === 'running' ? (
        <Button
          kind="danger"
          label={t('logging.stopwatch.stop')}
          aria-label={t('logging.dock.stop', {name})}
          onPress={() => logging.stopStopwatch(draft.id)}
          style={styles.stop}
        />
      ) : (
        <IconButton
          icon="trash-can-outline"
          tone="quiet"
          label={t('logging.dock.discard', {name})}
          onPress={onDiscard}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: DOCK_ROW_HEIGHT,
    paddingRight: space.edge,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.md,
    paddingLeft: space.edge,
  },
  lead: {flexShrink: 0},
  words: {flex: 1},
  stop: {minWidth: 80},
}));
