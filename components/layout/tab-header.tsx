import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'

interface TabHeaderProps {
  title: string
  actions?: ReactNode
  /** Adds a button that swaps the title for a search field. */
  search?: {
    label: string
    /** Null while the field is closed. */
    value: string | null
    onChange: (value: string | null) => void
  }
}

export function TabHeader({
  title,
  actions,
  search,
  children,
}: PropsWithChildren<TabHeaderProps>) {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="border-b border-line bg-card pb-1"
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-[60px] flex-row items-center gap-2 px-4 pt-2">
        {search && search.value !== null ? (
          <SearchField
            {...search}
            className="flex-1"
            value={search.value}
            onClose={() => search.onChange(null)}
          />
        ) : (
          <>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              className="flex-1 text-xl"
            >
              {title}
            </Text>
            {search && (
              <IconButton
                icon="search"
                label={search.label}
                onPress={() => search.onChange('')}
              />
            )}
            {actions}
          </>
        )}
      </View>
      {children}
    </View>
  )
}
