import { QueryClient, type Query } from '@tanstack/react-query'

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

export async function refreshTopics(queryClient: QueryClient, topics: Topic[]) {
  const predicate = ({ meta }: Query) =>
    topics.some((topic) => meta?.topics.includes(topic))
  // A read that began before the write would otherwise land as if it were fresh.
  await queryClient.cancelQueries({ predicate })
  await queryClient.invalidateQueries({ predicate })
}
