import { View } from 'react-native'

import { Text, type Tone } from '@/components/ui/text'

interface ValueRowProps {
  label: string
  value: string
  detail?: string
  tone?: Tone
  /** The row that the others add up to. */
  isTotal?: boolean
}

export function ValueRow({
  label,
  value,
  detail,
  tone,
  isTotal,
}: ValueRowProps) {
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <View className="flex-1">
        <Text
          variant={isTotal ? 'title' : 'body'}
          tone={isTotal || detail ? 'ink' : 'muted'}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text
        variant={isTotal ? 'heading' : 'strong'}
        tone={tone}
        className="max-w-[65%] text-right"
      >
        {value}
      </Text>
    </View>
  )
}
