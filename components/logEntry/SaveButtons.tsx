import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {Draft} from '../../models/draft';
import {elapsedSec, isForgotten, isRunning} from '../../rules/stopwatch';
import {space} from '../../stylesheets';
import {Button} from '../common/Button';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {useElapsedSec} from '../stopwatch/useElapsedSec';

interface SaveButtonsProps {
  draft: Draft;
  busy: boolean;
  onSave(): void;
}

export function SaveButtons({
  draft,
  busy,
  onSave,
}: SaveButtonsProps): ReactElement {
  const {account, logging, now} = useServices();
  const navigation = useAppNavigation();
  const isVisitor = useStore(account.session, ({user}) => user === null);
  const {stopwatch} = draft;
  const seconds = useElapsedSec(stopwatch);

  if (isVisitor) {
    return (
      <Button
        label={t('logging.save.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.tall}
      />
    );
  }
  if (!stopwatch || !isRunning(stopwatch) || isForgotten(seconds)) {
    return (
      <Button
        label={t('logging.save.action')}
        busy={busy}
        onPress={onSave}
        style={styles.tall}
      />
    );
  }
  return (
    <View style={styles.pair}>
      <Button
        kind="secondary"
        label={t('logging.save.startOnly')}
        onPress={onSave}
        style={styles.half}
      />
      <Button
        label={t('logging.save.stopAndSave')}
        busy={busy}
        onPress={() => {
          // It stops even if the save is refused, as the eruption is over. In the first
          // second, though, this is the second half of a double tap on "Erupting now".
          if (elapsedSec(stopwatch, now()) > 0) {
            logging.stopStopwatch(draft.id);
          }
          onSave();
        }}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tall: {minHeight: 56},
  pair: {flexDirection: 'row', gap: space.sm},
  half: {flex: 1, minHeight: 56, paddingHorizontal: space.sm},
});
