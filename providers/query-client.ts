import { QueryClient } from '@tanstack/react-query'

/** The kinds of stored data. A write names those it changes, a read its own. */
export type Topic =
  | 'settings'
  | 'pin'
  | 'items'
  | 'categories'
  | 'sales'
  | 'orders'
  | 'purchases'
  | 'closing'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] }
  }
}

// Only this app writes the data, so nothing goes stale by itself. By default
// React Query would also pause everything while the phone is offline.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })

export const refreshTopics = (queryClient: QueryClient, topics: Topic[]) =>
  queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      topics.some((topic) => meta?.topics.includes(topic)),
  })
