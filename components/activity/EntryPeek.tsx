import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../../stylesheets';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {EntryFacts} from '../entryDetail/EntryFacts';
import {useEntry} from '../entryDetail/useEntry';

interface EntryPeekProps {
  entryId: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EntryPeek({entryId, children}: EntryPeekProps): ReactElement {
  const nameOf = useGeyserName();
  const record = useEntry(entryId).data;
  return (
    <View style={styles.peek}>
      {record && (
        <>
          <Text variant="heading" tone="text">
            {nameOf(record.entry.geyserId)}
          </Text>
          <EntryFacts record={record} withTime />
        </>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  peek: {padding: space.md, gap: space.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
