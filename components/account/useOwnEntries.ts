import {useInfiniteQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';

import {
  type ListedEntry,
  mergeOwnEntries,
  type StoredEntries,
} from '../../rules/ownEntries';
import type {Services} from '../../services/createServices';
import {useLocalQuery} from '../common/useLocalQuery';
import {useServices} from '../common/useServices';

const STEP = 50;

interface OwnEntries {
  stored: UseQueryResult;
  entries: ListedEntry[];
  /** `unreachable` leaves only what the phone stores. */
  server: 'loading' | 'unreachable' | 'read';
  hasMore: boolean;
  showMore(): void;
  retry(): void;
}

async function readStored(
  {reader, queue}: Services,
  limit: number,
): Promise<StoredEntries> {
  return {
    entries: await reader.ownEntries({limit}),
    held: await reader.heldSpans(),
    deletedIds: (await queue.list()).flatMap(({write, error}) =>
      write.op === 'delete' && !error ? write.entryId : [],
    ),
  };
}

/** The user's entries, newest first: the phone's at once, and the rest as the server's pages come. */
export function useOwnEntries(): OwnEntries {
  const {account, sync} = useServices();
  const {user, expired} = useStore(account.session);
  const online = useStore(sync.status, status => status.online);
  const [limit, setLimit] = useState(STEP);
  const canAsk = online && user !== null && !expired;

  const stored = useLocalQuery(
    ['ownEntries', 'stored', limit],
    services => readStored(services, limit + 1),
    {keepPrevious: true},
  );
  const {data, hasNextPage, isFetching, isError, fetchNextPage, refetch} =
    useInfiniteQuery({
      queryKey: ['ownEntries', 'server', user?.id],
      queryFn: ({pageParam}) => account.entriesPage(pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.next,
      enabled: canAsk,
      gcTime: 0,
      // Naming no geyser spares the network a request after each sync.
      meta: {geyserId: ''},
    });
  const fetched = useMemo(
    () => data?.pages.flatMap(page => page.entries) ?? [],
    [data],
  );

  const isShort = !data || (hasNextPage && fetched.length <= limit);
  const needsPage = canAsk && !!data && isShort && !isFetching && !isError;
  useEffect(() => {
    if (needsPage) {
      void fetchNextPage();
    }
  }, [needsPage, fetchNextPage, fetched]);

  const all = stored.data ? mergeOwnEntries(stored.data, fetched) : [];
  const isCutOff = !canAsk || (isError && !isFetching);
  return {
    stored,
    entries: all.slice(0, limit),
    server: isShort ? (isCutOff ? 'unreachable' : 'loading') : 'read',
    hasMore: all.length > limit,
    showMore: () => setLimit(limit + STEP),
    retry: () => void refetch(),
  };
}
