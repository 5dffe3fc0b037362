import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppContext, type AppContext } from '../AppContext';

/** The first key of every query that reads the database. */
export const STORED_DATA_KEY = 'storedData';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Every source is local, so nothing waits for a network, retries or outlives its screen.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reloads the stored data of every mounted screen. Each write ends with it. */
export function refreshStoredData({ queryClient }: AppContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [STORED_DATA_KEY] });
}

export function useStoredData<Data>(
  key: readonly string[],
  loadData: (context: AppContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useAppContext();
  return useQuery({ queryKey: [STORED_DATA_KEY, ...key], queryFn: () => loadData(context) });
}
