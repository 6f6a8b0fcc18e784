import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useIsNarrow } from '@/hooks/use-screen-size'

export function FigureGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>
}

/** A longer figure is set smaller, so that it never breaks across lines. */
function sizeFor({ length }: string, isNarrow: boolean) {
  const excess = length - (isNarrow ? 7 : 10)
  if (excess <= 0) return 'total'
  return excess <= 3 ? 'heading' : 'title'
}

export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible className="min-w-[40%] flex-1 gap-0.5 pr-1">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant={sizeFor(value, useIsNarrow())}>{value}</Text>
    </Card>
  )
}
