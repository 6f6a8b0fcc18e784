import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** For a screen with no header. */
export function FullPage({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  )
}
