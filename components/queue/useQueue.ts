import type {UseQueryResult} from '@tanstack/react-query';

import type {Entry} from '../../models/entry';
import type {QueueItem} from '../../models/views';
import {useLocalQuery} from '../common/useLocalQuery';

export const useQueue = (): UseQueryResult<QueueItem[]> =>
  useLocalQuery(['queue', 'list'], ({queue}) => queue.list());

/** How many of the signed-in user's writes the server lacks. Feedback belongs to no account. */
export const useUnsentCount = (): number =>
  useQueue().data?.filter(item => item.userId).length ?? 0;

export const useLostEntries = (): Entry[] =>
  useLocalQuery(['queue', 'lost'], ({queue}) => queue.lostEntries()).data ?? [];
