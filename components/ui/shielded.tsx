import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { ActivityView } from '@/components/ui/activity-view'
import { useTapShield } from '@/providers/tap-shield-provider'
import { SHIELD_REACH } from '@/stores/tap-shield.store'

const takeTouch = () => true

function Shield() {
  const spot = useTapShield(({ covered }) => covered)
  if (!spot) return null
  return (
    <View
      className="absolute"
      style={{
        left: spot.pageX - SHIELD_REACH,
        top: spot.pageY - SHIELD_REACH,
        padding: SHIELD_REACH,
      }}
      onStartShouldSetResponder={takeTouch}
    />
  )
}

/** Fills a window, and keeps the second half of a double tap off what is new in it. */
export function Shielded({ children }: PropsWithChildren) {
  const noteTouch = useTapShield((state) => state.noteTouch)
  return (
    <View className="flex-1 overflow-hidden">
      <ActivityView className="flex-1" onActivity={noteTouch}>
        {children}
      </ActivityView>
      <Shield />
    </View>
  )
}
