import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

interface EmptyStateProps {
  icon: IconName
  title: string
  body?: string
}

/** An icon, a line, and what to do about it as children. */
export function EmptyState({
  icon,
  title,
  body,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View className="w-full max-w-sm items-center gap-4 self-center px-2 py-8">
      <View className="size-16 items-center justify-center rounded-full bg-primary-soft">
        <Icon name={icon} tone="accent" size={26} />
      </View>
      <View className="w-full gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {body !== undefined && (
          <Text tone="muted" className="text-center">
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
