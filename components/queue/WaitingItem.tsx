import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QueueItem, WaitReason} from '../../models/views';
import {entryIdOf} from '../../models/writes';
import {space} from '../../stylesheets';
import {Icon, type IconName} from '../common/Icon';
import {Mark} from '../common/Mark';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {useAppNavigation} from '../navigation/useAppNavigation';
import type {WriteWords} from './describeWrite';

const WAIT_ICONS: Record<WaitReason, IconName> = {
  offline: 'cloud-off-outline',
  sign_in: 'account-clock-outline',
  earlier_write: 'timer-sand',
  retrying: 'refresh',
  uploading: 'cloud-upload-outline',
};

interface WaitingItemProps {
  item: QueueItem;
  words: WriteWords;
}

export function WaitingItem({item, words}: WaitingItemProps): ReactElement {
  const navigation = useAppNavigation();
  const {write, waitsFor} = item;
  const entryId = write.op !== 'delete' && words.about && entryIdOf(write);
  return (
    <Row
      testID="waiting-item"
      onPress={
        entryId
          ? () => navigation.navigate('EntryDetail', {entryId})
          : undefined
      }>
      <Icon name={words.icon} tone="accent" size={24} />
      <View style={styles.lines}>
        <Text variant="rowTitle">{words.title}</Text>
        {words.about ? <Text variant="detail">{words.about}</Text> : null}
        {words.text ? <Text numberOfLines={2}>{words.text}</Text> : null}
        {waitsFor && (
          <Mark
            tone="warning"
            icon={WAIT_ICONS[waitsFor]}
            label={t(`queue.waitsFor.${waitsFor}`)}
          />
        )}
      </View>
      {entryId ? <Icon name="chevron-right" tone="quiet" /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({lines: {flex: 1, gap: space.xs}});
