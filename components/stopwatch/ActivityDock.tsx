import {t} from 'i18next';
import {memo, type ReactElement, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import type {Draft} from '../../models/draft';
import {holdsWork} from '../../rules/drafts';
import {space, themedStyles} from '../../stylesheets';
import {Button} from '../common/Button';
import {useIsTextLarge} from '../common/useIsTextLarge';
import {useServices} from '../common/useServices';
import {DiscardDialog} from '../logEntry/DiscardDialog';
import {NotStoredBanner} from '../logEntry/NotStoredBanner';
import {useLocating} from '../logEntry/position';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {DOCK_ROW_HEIGHT, DockRow} from './DockRow';

/** Stopwatches first, newest on top. A failed write that is being mended already shows in Uploads. */
function unfinished(drafts: readonly Draft[]): Draft[] {
  const newestFirst = drafts.filter(holdsWork).reverse();
  return [
    ...newestFirst.filter(draft => draft.stopwatch),
    ...newestFirst.filter(
      draft => !draft.stopwatch && draft.purpose.is !== 'mend',
    ),
  ];
}

/** Any larger, and the labels would wrap and take the list's room. */
const LARGEST_TEXT = 1.15;

const BeginButtons = memo(function BeginButtons() {
  const styles = useStyles();
  const {logging} = useServices();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();

  function capture(): void {
    // The second tap of a double tap comes when Activity has already lost the focus.
    if (navigation.isFocused()) {
      navigation.navigate('LogEntry', {stopwatchId: logging.capture()});
    }
  }

  return (
    <View style={styles.buttons}>
      <Button
        kind="secondary"
        label={t('logging.dock.logEntry')}
        onPress={() => navigation.navigate('LogEntry')}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.side}
      />
      <Button
        large
        icon={isTextLarge ? undefined : 'timer-outline'}
        label={t('logging.dock.eruptingNow')}
        accessibilityHint={t('logging.dock.eruptingNowHint')}
        onPress={capture}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.main}
      />
    </View>
  );
});

/** The foot of Activity: what is being timed or written, and the buttons that begin an entry. */
export function ActivityDock(): ReactElement {
  const styles = useStyles();
  const {account, logging} = useServices();
  const navigation = useAppNavigation();
  const {height} = useWindowDimensions();
  const drafts = unfinished(useStore(logging.store, state => state.drafts));
  const [discarding, setDiscarding] = useState<Draft | null>(null);
  // An eruption gives no warning, so an observer's position is found before it is needed.
  useLocating(useStore(account.session, ({user}) => user !== null));

  // Half a row shows that there are more, and the day's list keeps most of the screen.
  const rowsInView = height < 700 ? 2.4 : 3.4;
  return (
    <View style={styles.dock}>
      {drafts.length > 0 && (
        <>
          <NotStoredBanner flush />
          <ScrollView
            style={[styles.rows, {maxHeight: rowsInView * DOCK_ROW_HEIGHT}]}>
            {drafts.map(draft => (
              <DockRow
                key={draft.id}
                draft={draft}
                onOpen={() =>
                  navigation.navigate('LogEntry', {stopwatchId: draft.id})
                }
                onDiscard={() => setDiscarding(draft)}
              />
            ))}
          </ScrollView>
        </>
      )}
      <BeginButtons />
      {discarding && (
        <DiscardDialog
          draft={discarding}
          onDismiss={() => setDiscarding(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  dock: {
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  rows: {flexGrow: 0, backgroundColor: colors.panel},
  buttons: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
  },
  side: {maxWidth: '40%'},
  main: {flex: 1},
}));
