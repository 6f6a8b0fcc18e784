import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query'

import type { Topic } from '@/providers/query-client'
import { useScreenShown } from '@/providers/screen-provider'
import { useTill } from '@/providers/till-provider'
import type { Database } from '@/repositories/database'
import type { Page } from '@/types/page.type'

// A covered screen stops reading and catches up when it is shown again, so
// a sale never waits behind a report that nobody is looking at.

interface Read<Reader> {
  key: QueryKey
  topics: Topic[]
  read: Reader
  /** For a search: the last answer stays on screen while the next is read. */
  keepPrevious?: boolean
}

export function useRead<Data>(options: Read<(db: Database) => Promise<Data>>) {
  const { db } = useTill()
  return useQuery<Data>({
    queryKey: options.key,
    queryFn: () => options.read(db),
    meta: { topics: options.topics },
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    enabled: useScreenShown(),
  })
}

const allRows = <Row>({ pages }: InfiniteData<Page<Row>>) =>
  pages.flatMap((page) => page.rows)

export function usePagedRead<Row>(
  options: Read<(db: Database, from: number | null) => Promise<Page<Row>>>,
) {
  const { db } = useTill()
  return useInfiniteQuery({
    queryKey: options.key,
    queryFn: ({ pageParam }) => options.read(db, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next,
    select: allRows<Row>,
    meta: { topics: options.topics },
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    enabled: useScreenShown(),
  })
}

/** For data that is read at launch and kept, so that it is never loading. */
export const resident =
  <Data>(topic: Topic, read: (db: Database) => Promise<Data>) =>
  (db: Database) =>
    queryOptions({
      queryKey: [topic],
      queryFn: () => read(db),
      meta: { topics: [topic] },
      gcTime: Infinity,
    })
