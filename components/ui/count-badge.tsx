import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { Text } from '@/components/ui/text'
import { MOTION } from '@/constants/motion.constant'
import { cn } from '@/utils/cn'

interface CountBadgeProps {
  count: number
  isUrgent?: boolean
  /** Places it over a corner of its parent. */
  className: string
}

/** Pops whenever its count changes. */
export function CountBadge({ count, isUrgent, className }: CountBadgeProps) {
  const scale = useSharedValue(1)
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    scale.set(MOTION.pop.scale)
    scale.set(withTiming(1, { duration: MOTION.pop.duration }))
  }, [count, scale])

  return (
    <View className={cn('absolute', className)}>
      <Animated.View style={pop}>
        <View
          className={cn(
            'items-center justify-center rounded-full px-1.5',
            isUrgent
              ? 'h-[18px] min-w-[18px] bg-danger'
              : 'h-6 min-w-6 bg-primary',
          )}
        >
          <Text
            allowFontScaling={false}
            variant={isUrgent ? 'tiny' : 'strong'}
            tone={isUrgent ? 'card' : 'on-primary'}
            className="font-bold"
          >
            {count}
          </Text>
        </View>
      </Animated.View>
    </View>
  )
}
