import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { cn } from '@/utils/cn'

export const SOFT_FILLS = {
  muted: 'bg-chip',
  accent: 'bg-primary-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
}

type PillTone = keyof typeof SOFT_FILLS

interface PillProps {
  label: string
  tone?: PillTone
  className?: string
}

export function Pill({ label, tone = 'muted', className }: PillProps) {
  return (
    <View
      className={cn(
        'max-w-full rounded-full px-2 py-0.5',
        SOFT_FILLS[tone],
        className,
      )}
    >
      <Text variant="caption" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  )
}
