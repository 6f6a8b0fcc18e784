import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'

interface LinkRowProps {
  title: string
  /** Without it, the row is only read. */
  onPress?: () => void
  detail?: string
  value?: string
  icon?: IconName
  endIcon?: IconName
}

export function LinkRow({
  title,
  onPress,
  detail,
  value,
  icon,
  endIcon = 'chevron-right',
}: LinkRowProps) {
  const row = (
    <View className="min-h-11 flex-row items-center gap-3">
      {icon && (
        <View className="size-10 items-center justify-center rounded-xl bg-primary-soft">
          <Icon name={icon} tone="accent" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="title">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && <Text variant="title">{value}</Text>}
      <View className="w-4">
        {onPress && <Icon name={endIcon} tone="muted" size={16} />}
      </View>
    </View>
  )
  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : row
}
