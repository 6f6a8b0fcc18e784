import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { CountBadge } from '@/components/ui/count-badge'
import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { TabParams } from '@/types/navigation.type'

const ICONS: Record<keyof TabParams, IconName> = {
  Register: 'shopping-bag',
  Orders: 'calendar',
  Menu: 'book-open',
  Reports: 'bar-chart-2',
  More: 'more-horizontal',
}

interface TabButtonProps {
  name: keyof TabParams
  isActive: boolean
  onSelect: (name: string) => void
  count?: number
  /** What the count is of, for a screen reader. */
  meaning?: string
}

export const TabButton = memo(function TabButton({
  name,
  isActive,
  onSelect,
  count = 0,
  meaning,
}: TabButtonProps) {
  const { t } = useTranslation()
  const label = t(`tabs.${name}`)
  const tone = isActive ? 'on-primary' : 'muted'
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? `${label}, ${count} ${meaning}` : label}
      aria-selected={isActive}
      className="h-14 flex-1 items-center justify-center gap-0.5 rounded-full"
      onPress={() => onSelect(name)}
    >
      <Icon name={ICONS[name]} tone={tone} size={20} />
      <Text
        variant="tiny"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        className="text-[10px]"
      >
        {label}
      </Text>
      {count > 0 && (
        <CountBadge isUrgent count={count} className="left-1/2 top-0.5 ml-1" />
      )}
    </Touchable>
  )
})
