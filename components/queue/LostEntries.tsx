import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {Entry} from '../../models/entry';
import {space, themedStyles} from '../../stylesheets';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {CountPill} from '../common/CountPill';
import {ConfirmDialog} from '../common/Dialog';
import {flashSuccess} from '../common/flash';
import {SectionHeader} from '../common/Row';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useGeyserName} from '../common/useGeysers';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {describeEntry} from './describeWrite';

const MOST_LISTED = 5;

/** Offers to send again the entries that a restored server lacks. */
export function LostEntries({entries}: {entries: Entry[]}): ReactElement {
  const styles = useStyles();
  const {queue} = useServices();
  const nameOf = useGeyserName();
  const now = useNow();
  const [isAsking, setAsking] = useState(false);
  const dismissing = useAction(() => queue.dismissLost(), []);
  const resending = useAction(async () => {
    await queue.resendLost();
    flashSuccess(t('queue.requeued'));
  });

  return (
    <>
      <SectionHeader title={t('queue.lost.title')}>
        <CountPill count={entries.length} />
      </SectionHeader>
      <View style={styles.offer}>
        <Banner kind="warning" text={t('queue.lost.text')} />
        {entries.slice(0, MOST_LISTED).map(entry => (
          <View key={entry.id}>
            <Text variant="rowTitle">{nameOf(entry.geyserId)}</Text>
            <Text variant="detail">{describeEntry(entry, now)}</Text>
          </View>
        ))}
        {entries.length > MOST_LISTED && (
          <Text variant="detail">
            {t('queue.lost.more', {count: entries.length - MOST_LISTED})}
          </Text>
        )}
        <Button
          label={t('queue.lost.resend')}
          busy={resending.busy}
          onPress={resending.run}
        />
        <Button
          kind="plain"
          label={t('queue.lost.dismiss')}
          onPress={() => setAsking(true)}
        />
      </View>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('queue.lost.dismissTitle')}
        text={t('queue.lost.dismissText')}
        confirmLabel={t('queue.lost.dismiss')}
        busy={dismissing.busy}
        error={dismissing.error}
        onConfirm={dismissing.run}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  offer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
