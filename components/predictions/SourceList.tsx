import {t} from 'i18next';
import {type ReactElement, type ReactNode, useState} from 'react';
import {RefreshControl, SectionList, StyleSheet, View} from 'react-native';

import type {Prediction} from '../../models/prediction';
import {space} from '../../stylesheets';
import {FoldingHeader} from '../common/FoldingHeader';
import {Text} from '../common/Text';
import {useSyncNow} from '../common/useSyncNow';

type Source = Prediction['source'];

export interface SourceSection {
  source: Source;
  detail?: string;
  /** The list draws only the rows that are in view. */
  rows: ReactElement[];
}

interface SourceListProps {
  header: ReactNode;
  /** Left out while there is nothing to list. */
  sections?: SourceSection[];
  /** Stands below the rows, or in their place. */
  children?: ReactNode;
}

/** Predictions under a heading for each source. A heading folds its rows away. */
export function SourceList({
  header,
  sections = [],
  children,
}: SourceListProps): ReactElement {
  const sync = useSyncNow();
  const [folded, setFolded] = useState<Partial<Record<Source, boolean>>>({});
  return (
    <SectionList
      sections={sections.map(section => ({
        ...section,
        key: section.source,
        data: folded[section.source] ? [] : section.rows,
      }))}
      keyExtractor={row => String(row.key)}
      renderItem={({item}) => item}
      renderSectionHeader={({section: {source, detail, rows}}) => (
        <FoldingHeader
          title={t(`predictions.source.${source}`)}
          detail={detail}
          count={rows.length}
          isOpen={!folded[source]}
          onToggle={() => setFolded({...folded, [source]: !folded[source]})}
        />
      )}
      renderSectionFooter={({section: {source, rows}}) =>
        rows.length === 0 && !folded[source] ? (
          <Text variant="detail" style={styles.none}>
            {t(`predictions.noneFrom.${source}`)}
          </Text>
        ) : null
      }
      stickySectionHeadersEnabled
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={<View>{header}</View>}
      ListFooterComponent={<>{children}</>}
      ListFooterComponentStyle={styles.fill}
      contentContainerStyle={styles.fill}
      refreshControl={
        <RefreshControl refreshing={sync.busy} onRefresh={sync.run} />
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  none: {paddingHorizontal: space.edge, paddingVertical: space.md},
});
