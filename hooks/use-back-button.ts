import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes Android's Back button for as long as the component is mounted. */
export function useBackButton(onBack: () => void) {
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack()
        return true
      },
    )
    return () => subscription.remove()
  }, [onBack])
}
