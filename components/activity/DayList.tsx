import {useScrollToTop} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {t} from 'i18next';
import {
  type ReactElement,
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {FlatList, RefreshControl, StyleSheet} from 'react-native';

import {space, useTheme} from '../../stylesheets';
import {QueryFallback} from '../common/EmptyState';
import {joinParts} from '../common/joinParts';
import {Text} from '../common/Text';
import {useGeyserName, useGeysers} from '../common/useGeysers';
import {useSyncNow} from '../common/useSyncNow';
import {DayHeader, type DayHeaderProps} from './DayHeader';
import {EmptyDay, MissingData} from './EmptyDay';
import {
  type DayRow,
  isEntry,
  keyOfRow,
  type Order,
  summaryRows,
  timelineRows,
} from './rows';
import {SummaryRow} from './SummaryRow';
import {TimelineRow} from './TimelineRow';
import type {DayLog} from './useDayLog';
import {useScrollToSaved} from './useScrollToSaved';

const FIRST_ROWS = 7;

interface DayListProps extends DayHeaderProps {
  query: UseQueryResult<DayLog>;
  order: Order;
  /** The entry to mark and to bring into view. */
  savedId?: string;
}

export function DayList({
  query,
  choice,
  view,
  order,
  savedId,
  onView,
}: DayListProps): ReactElement {
  const {colors} = useTheme();
  const syncNow = useSyncNow();
  const nameOf = useGeyserName();
  const catalogue = useGeysers();
  const {today} = choice;
  // Read on every render, since a query reports changes only to the fields that were read.
  const {data} = query;
  const log = catalogue && data;
  // The day before stays on screen until the chosen one has been read.
  const shownDay = log?.day ?? today;
  const isToday = shownDay === today;

  const allRows = useMemo(() => {
    if (!log || !catalogue) {
      return [];
    }
    return view === 'timeline'
      ? timelineRows(log, order)
      : summaryRows(log, catalogue, order, isToday);
  }, [log, catalogue, view, order, isToday]);

  // The list would replace several screenfuls at once, so other rows begin with the first of them alone.
  const showing = `${shownDay} ${view} ${order}`;
  const [settledOn, setSettledOn] = useState(showing);
  useEffect(() => startTransition(() => setSettledOn(showing)), [showing]);
  const isSettled = settledOn === showing;
  const rows = isSettled ? allRows : allRows.slice(0, FIRST_ROWS);

  const list = useRef<FlatList<DayRow>>(null);
  useScrollToTop(list);
  const scrolling = useScrollToSaved(list, rows, savedId);

  const renderRow = useCallback(
    ({item}: {item: DayRow}) =>
      isEntry(item) ? (
        <TimelineRow
          entry={item}
          name={nameOf(item.geyserId)}
          justSaved={item.id === savedId}
        />
      ) : (
        <SummaryRow
          summary={item}
          name={nameOf(item.geyserId)}
          day={shownDay}
          isToday={isToday}
        />
      ),
    [nameOf, savedId, shownDay, isToday],
  );

  return (
    <FlatList
      ref={list}
      testID="day-list"
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerStyle={styles.content}
      {...scrolling}
      refreshControl={
        <RefreshControl
          refreshing={syncNow.busy}
          onRefresh={() => void syncNow.run()}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.panel}
        />
      }
      ListHeaderComponent={
        <>
          <DayHeader {...{choice, view, onView}} />
          {log && log.coverage !== 'whole' && rows.length > 0 && (
            <MissingData log={log} aboveRows />
          )}
        </>
      }
      ListEmptyComponent={
        log ? (
          <EmptyDay log={log} isToday={isToday} />
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={
        log && isSettled && rows.length > 0 ? (
          <Text variant="detail" centred style={styles.totals}>
            {joinParts(
              t('activity.eruptions', {
                count: log.geysers.reduce(
                  (sum, {eruptionCount}) => sum + eruptionCount,
                  0,
                ),
              }),
              t('activity.geysers', {count: log.geysers.length}),
              t('activity.entries', {count: log.entries.length}),
            )}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  totals: {padding: space.edge},
});
