import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useAnnounce } from '@/hooks/use-announce'
import { cn } from '@/utils/cn'

export function FieldError({ error }: { error?: string | null }) {
  useAnnounce(error)
  if (!error) return null
  return (
    <Text role="alert" variant="caption" tone="danger" className="font-medium">
      {error}
    </Text>
  )
}

export interface FieldProps {
  label: string
  hint?: string
  error?: string | null
  className?: string
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={cn('gap-1.5', className)}>
      <Text variant="caption" tone="muted" className="font-medium">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  )
}
