import {
  hashKey,
  keepPreviousData,
  notifyManager,
  type Query,
  QueryClient,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Services} from '../../services/createServices';
import {useScreenFocus} from './useScreenFocus';
import {useServices} from './useServices';

// By default each result waits for a timer before it is shown.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });

/** Marks what a commit may have changed as stale. Only the screen in view reads again at once. */
export function refreshOnChanges(
  client: QueryClient,
  services: Services,
): () => void {
  return services.changes.subscribe(({geyserIds}) => {
    const predicate = ({meta}: Query): boolean =>
      geyserIds === 'all' ||
      typeof meta?.geyserId !== 'string' ||
      geyserIds.includes(meta.geyserId);
    // A read that is under way may have missed the commit.
    void client.cancelQueries({predicate});
    void client.invalidateQueries({predicate});
  });
}

interface LocalQueryOptions {
  /** Reads again only when this geyser's data changes. */
  geyserId?: string;
  /** Shows the last key's result until the new key's is read. */
  keepPrevious?: boolean;
  /** Keeps the result that it has, and catches up afterwards. */
  paused?: boolean;
}

/** Reads from the phone's database, and again after each change. Hidden screens catch up when shown. */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (services: Services) => Promise<Data>,
  {geyserId, keepPrevious, paused}: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const services = useServices();
  const client = useQueryClient();
  const {isFocused, onFocus} = useScreenFocus();
  const hash = hashKey(key);

  useEffect(
    () =>
      onFocus(() => {
        const query = client.getQueryCache().get(hash);
        if (query?.isStaleByTime(Infinity)) {
          void client.refetchQueries(
            {predicate: candidate => candidate === query},
            {cancelRefetch: false},
          );
        }
      }),
    [client, hash, onFocus],
  );

  return useQuery({
    queryKey: key,
    queryFn: () => read(services),
    enabled: ({state}) => !(paused && state.data !== undefined) && isFocused(),
    meta: {geyserId},
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
