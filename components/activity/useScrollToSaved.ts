import {type RefObject, useEffect, useMemo, useRef} from 'react';
import type {FlatList, FlatListProps} from 'react-native';

import {type DayRow, keyOfRow} from './rows';

const ROWS_IN_VIEW = 2;
const AIM_EVERY_MS = 60;
/** The row has come to rest once it has been laid out for this many aims in a row. */
const STEADY_AIMS = 8;

type Scrolling = Pick<
  FlatListProps<DayRow>,
  'onScrollToIndexFailed' | 'onScrollBeginDrag'
>;

/** Brings the entry that was just saved into view, once, as soon as it is among the rows. Each save has a new list. */
export function useScrollToSaved(
  list: RefObject<FlatList<DayRow> | null>,
  rows: DayRow[],
  savedId: string | undefined,
): Scrolling {
  const isShown = useRef(false);
  const steadyAims = useRef(0);
  const index = rows.findIndex(row => keyOfRow(row) === savedId);

  useEffect(() => {
    if (index < 0 || isShown.current) {
      return undefined;
    }
    if (index < ROWS_IN_VIEW) {
      isShown.current = true;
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
        isShown.current = true;
        clearInterval(timer);
      }
    }, AIM_EVERY_MS);
    return () => clearInterval(timer);
  }, [list, index]);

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
