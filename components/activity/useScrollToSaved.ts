import {type RefObject, useEffect, useMemo, useRef} from 'react';
import type {FlatList, FlatListProps} from 'react-native';

import {type DayRow, keyOfRow} from './rows';

/** A new object for each save, so that the list scrolls again when one entry is saved twice. */
export interface Saved {
  entryId: string;
}

const ROWS_IN_VIEW = 2;
const AIM_EVERY_MS = 60;
/** The row has come to rest once it has been laid out for this many aims in a row. */
const STEADY_AIMS = 8;

type Scrolling = Pick<
  FlatListProps<DayRow>,
  'onScrollToIndexFailed' | 'onScrollBeginDrag'
>;

/** Brings the entry that was just saved into view, once, as soon as it is among the rows. */
export function useScrollToSaved(
  list: RefObject<FlatList<DayRow> | null>,
  rows: DayRow[],
  saved: Saved | null,
): Scrolling {
  const shown = useRef<Saved | null>(null);
  const steadyAims = useRef(0);
  const index = saved
    ? rows.findIndex(row => keyOfRow(row) === saved.entryId)
    : -1;

  useEffect(() => {
    if (index < 0 || shown.current === saved) {
      return undefined;
    }
    if (index < ROWS_IN_VIEW) {
      shown.current = saved;
      list.current?.scrollToOffset({offset: 0, animated: false});
      return undefined;
    }
    // Rows differ in height, so one far down moves until those before it have been laid out.
    steadyAims.current = 0;
    const timer = setInterval(() => {
      if (steadyAims.current++ < STEADY_AIMS) {
        list.current?.scrollToIndex({
          index,
          viewPosition: 0.5,
          animated: false,
        });
      } else {
        // Only now, since reading the day again can move the row on the way.
        shown.current = saved;
        clearInterval(timer);
      }
    }, AIM_EVERY_MS);
    return () => clearInterval(timer);
  }, [list, index, saved]);

  return useMemo(
    () => ({
      onScrollBeginDrag: () => (steadyAims.current = STEADY_AIMS),
      onScrollToIndexFailed({highestMeasuredFrameIndex, averageItemLength}) {
        steadyAims.current = 0;
        // Jumping further would skip rows, whose heights would then be guessed.
        list.current?.scrollToOffset({
          offset: highestMeasuredFrameIndex * averageItemLength,
          animated: false,
        });
      },
    }),
    [list],
  );
}
