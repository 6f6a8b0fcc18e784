import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { MOTION } from '@/constants/motion.constant'
import { useToday } from '@/hooks/use-clock'
import { ORDER_STEPS, stepTimes } from '@/rules/order'
import type { Order } from '@/types/order.type'
import { formatDay, formatTime } from '@/utils/format-date'

/** The line that leads to a step from the one before. */
function Link({ isReached }: { isReached: boolean }) {
  const fill = useAnimatedStyle(() => ({
    width: withTiming(isReached ? '100%' : '0%', MOTION.stepFill),
  }))
  return (
    <View className="absolute -left-1/2 right-1/2 top-[13px] mx-3.5 h-0.5 bg-line">
      <Animated.View style={fill}>
        <View className="h-0.5 bg-primary" />
      </Animated.View>
    </View>
  )
}

function Dot({ isReached, count }: { isReached: boolean; count: number }) {
  const fill = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isReached ? 1 : 0, MOTION.stepFill) }],
  }))
  return (
    <View
      aria-hidden
      className="mb-1 size-7 items-center justify-center rounded-full bg-chip"
    >
      <Text variant="tiny" tone="muted">
        {isReached ? '' : count}
      </Text>
      <Animated.View style={[StyleSheet.absoluteFill, fill]}>
        <View className="flex-1 items-center justify-center rounded-full bg-primary">
          <Icon name="check" tone="on-primary" size={16} />
        </View>
      </Animated.View>
    </View>
  )
}

export function OrderSteps({ order }: { order: Order }) {
  const { t } = useTranslation()
  const today = useToday()
  const times = stepTimes(order)

  return (
    <Card role="list" className="flex-row gap-0 px-1">
      {ORDER_STEPS.map((step, index) => {
        const at = times[step]
        return (
          <View
            key={step}
            accessible
            role="listitem"
            className="flex-1 items-center"
          >
            {index > 0 && <Link isReached={at !== null} />}
            <Dot isReached={at !== null} count={index + 1} />
            <Text
              variant="tiny"
              tone={step === order.status ? 'ink' : 'muted'}
              className="font-semibold"
            >
              {t(`orders.status.${step}`)}
            </Text>
            {at !== null && (
              <Text
                variant="tiny"
                tone="muted"
                className="pt-0.5 text-center font-normal"
              >
                {`${formatDay(at, today)}\n${formatTime(at)}`}
              </Text>
            )}
          </View>
        )
      })}
    </Card>
  )
}
