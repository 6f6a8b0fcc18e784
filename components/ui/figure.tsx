import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'

export function FigureGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>
}

/** A headline number. A long one takes a row to itself. */
export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible className="min-w-[46%] grow gap-0.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="total">{value}</Text>
    </Card>
  )
}
