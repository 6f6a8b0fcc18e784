import type { PropsWithChildren } from 'react'
import { View, type ViewProps } from 'react-native'

import { Text } from '@/components/ui/text'
import { cn } from '@/utils/cn'

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('gap-3 rounded-2xl bg-card p-4', className)}
      {...props}
    />
  )
}

export function Divider() {
  return <View className="h-px bg-line" />
}

interface SectionProps {
  title: string
  aside?: string
}

export function SectionLabel({ title, aside }: SectionProps) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-1 pb-2 pt-1">
      <Text role="heading" variant="label" tone="muted">
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="label" tone="muted">
          {aside}
        </Text>
      )}
    </View>
  )
}

/** A card under an upper-case label. */
export function Section({
  children,
  className,
  ...label
}: PropsWithChildren<SectionProps & { className?: string }>) {
  return (
    <View role="group" aria-label={label.title}>
      <SectionLabel {...label} />
      <Card className={className}>{children}</Card>
    </View>
  )
}
