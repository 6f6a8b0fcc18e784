import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'

export function FigureGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>
}

const LONG = '$9,999.99'.length

export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible className="min-w-[40%] flex-1 gap-0.5 pr-1">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant={value.length > LONG ? 'heading' : 'total'}>{value}</Text>
    </Card>
  )
}
