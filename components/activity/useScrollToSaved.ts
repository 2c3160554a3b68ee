import {type RefObject, useEffect, useRef} from 'react';
import type {FlatList, FlatListProps} from 'react-native';

import {type DayRow, keyOfRow} from './rows';

/** A new object for each save, so that the list scrolls again when one entry is saved twice. */
export interface Saved {
  entryId: string | undefined;
}

const ROWS_IN_VIEW = 2;
const RETRY_MS = 60;

/** Brings the entry that was just saved into view, once, as soon as it is among the rows. */
export function useScrollToSaved(
  list: RefObject<FlatList<DayRow> | null>,
  rows: DayRow[],
  saved: Saved | null,
): Pick<FlatListProps<DayRow>, 'onScrollToIndexFailed'> {
  const shown = useRef<Saved | null>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  const index = saved
    ? rows.findIndex(row => keyOfRow(row) === saved.entryId)
    : -1;

  useEffect(() => {
    if (index >= 0 && shown.current !== saved) {
      shown.current = saved;
      scrollToRow(list.current, index);
    }
    return () => clearTimeout(retry.current);
  }, [list, index, saved]);

  return {
    // Rows differ in height, so one far down is reached by laying out those before it.
    onScrollToIndexFailed({index: wanted, averageItemLength}) {
      list.current?.scrollToOffset({
        offset: wanted * averageItemLength,
        animated: false,
      });
      retry.current = setTimeout(
        () => scrollToRow(list.current, wanted),
        RETRY_MS,
      );
    },
  };
}

function scrollToRow(list: FlatList<DayRow> | null, index: number): void {
  if (index < ROWS_IN_VIEW) {
    list?.scrollToOffset({offset: 0, animated: false});
  } else {
    list?.scrollToIndex({index, viewPosition: 0.5, animated: false});
  }
}
