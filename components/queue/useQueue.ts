import type {UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';

import type {Entry} from '../../models/entry';
import type {QueueItem} from '../../models/views';
import {useLocalQuery} from '../common/useLocalQuery';
import {useServices} from '../common/useServices';

/** The reasons for waiting change with the connection, and not only with the database. */
export function useQueue(): UseQueryResult<QueueItem[]> {
  const {status} = useServices().sync;
  const online = useStore(status, state => state.online);
  const trouble = useStore(status, state => state.trouble);
  return useLocalQuery(
    ['queue', 'list', online, trouble],
    ({queue}) => queue.list(),
    {keepPrevious: true},
  );
}

/** How many of the signed-in user's writes the server lacks. Feedback belongs to no account. */
export const useUnsentCount = (): number =>
  useQueue().data?.filter(item => item.userId).length ?? 0;

export const useLostEntries = (): Entry[] =>
  useLocalQuery(['queue', 'lost'], ({queue}) => queue.lostEntries()).data ?? [];
