import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Skeleton } from '@/components/ui/skeleton'
import { useScreenShown } from '@/providers/screen-provider'

interface Query<Data> {
  data: Data | undefined
  isError: boolean
  isStale: boolean
  refetch: () => unknown
}

/** What stands in for a query's answer until there is one. */
export function NotLoaded({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation()
  if (!query.isError) return <Skeleton />
  return (
    <EmptyState
      icon="alert-circle"
      title={t('common.readFailed.title')}
      body={t('common.readFailed.body')}
    >
      <Button label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  )
}

interface LoadedProps<Data> {
  query: Query<Data>
  children: (data: Data) => ReactNode
}

function Waiting({ query }: { query: Query<unknown> }) {
  return (
    <View className="w-full max-w-2xl flex-1 self-center px-4 pt-3">
      <NotLoaded query={query} />
    </View>
  )
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data === undefined || query.isError)
    return <Waiting query={query} />
  return children(query.data)
}

/** For a form, which works from the record as it stood on opening. */
export function LoadedOnce<Data>({ query, children }: LoadedProps<Data>) {
  const [data, setData] = useState<Data>()
  const isFresh = useScreenShown() && !query.isStale
  if (data !== undefined) return children(data)
  if (query.data !== undefined && isFresh) setData(query.data)
  return <Waiting query={query} />
}
