import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { TabButton } from '@/components/layout/tab-button'
import { MOTION } from '@/constants/motion.constant'
import { useItems } from '@/hooks/use-items'
import { useOrdersDue } from '@/hooks/use-orders'
import { useIsWide } from '@/hooks/use-screen-size'
import { isLowStock } from '@/rules/stock'
import type { TabParams } from '@/types/navigation.type'
import { cn } from '@/utils/cn'

function SlidingCapsule({ index, count }: { index: number; count: number }) {
  const slide = useAnimatedStyle(() => ({
    left: withTiming(`${(100 * index) / count}%` as const, MOTION.slide),
  }))
  return (
    <Animated.View
      style={[
        { position: 'absolute', height: '100%', width: `${100 / count}%` },
        slide,
      ]}
    >
      <View className="flex-1 rounded-full bg-primary" />
    </Animated.View>
  )
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const ordersDue = useOrdersDue()
  const itemsLow = useItems().filter(isLowStock).length
  const badges: Record<string, { count: number; meaning: string }> = {
    Orders: { count: ordersDue, meaning: t('tabs.due') },
    Menu: { count: itemsLow, meaning: t('tabs.low') },
  }
  const isUnderCart = !useIsWide() && state.index === 0

  return (
    <View
      className={cn('px-2 pt-1', isUnderCart ? 'bg-card' : 'bg-page')}
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View className="w-full max-w-lg self-center rounded-full border border-line bg-card p-1 shadow-md shadow-black/10">
        <View role="tablist" className="flex-row">
          <SlidingCapsule index={state.index} count={state.routes.length} />
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              name={name as keyof TabParams}
              isActive={index === state.index}
              onSelect={navigation.navigate}
              {...badges[name]}
            />
          ))}
        </View>
      </View>
    </View>
  )
}
