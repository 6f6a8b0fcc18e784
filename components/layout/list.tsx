import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect, useRef, type ReactElement } from 'react'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { NotLoaded } from '@/components/layout/loaded'

export interface ListProps<Row> extends FlashListProps<Row> {
  /** What is being listed. When that changes, the list goes back to its top. */
  subject?: string
}

/** Otherwise FlashList holds its place when rows are added above, hiding them. */
const FOLLOW_THE_DATA = { disabled: true }

export function BareList<Row>({ subject, ...props }: ListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null)
  useEffect(() => list.current?.scrollToTop({ animated: false }), [subject])
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  )
}

/** A list as the column of a screen. */
export function List<Row>(props: ListProps<Row>) {
  const insets = useSafeAreaInsets()
  return (
    <View className="w-full max-w-2xl flex-1 self-center">
      <BareList
        contentContainerStyle={{
          paddingHorizontal: 16,
          paddingTop: 12,
          paddingBottom: insets.bottom + 16,
        }}
        {...props}
      />
    </View>
  )
}

interface PagedListProps<Row> extends Omit<ListProps<Row>, 'data'> {
  query: UseInfiniteQueryResult
  rows: Row[] | undefined
  empty: ReactElement
}

/** Reads the next page as the end comes near. */
export function PagedList<Row>({
  query,
  rows,
  empty,
  ...props
}: PagedListProps<Row>) {
  const data = query.isError ? undefined : rows
  return (
    <List
      data={data}
      ListEmptyComponent={data ? empty : <NotLoaded query={query} />}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage)
          void query.fetchNextPage({ cancelRefetch: false })
      }}
      {...props}
    />
  )
}
