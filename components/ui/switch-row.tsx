import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { cn } from '@/utils/cn'

interface SwitchRowProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  'aria-label'?: string
}

/** The whole row is the switch, which makes it large enough for a thumb. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  ...props
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="min-h-11 flex-row items-center justify-between gap-2"
      onPress={() => onChange(!value)}
      {...props}
    >
      <View className="shrink">
        <Text className="font-medium">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={cn(
          'w-12 rounded-full p-0.5',
          value ? 'items-end bg-primary' : 'items-start bg-outline',
        )}
      >
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Touchable>
  )
}
