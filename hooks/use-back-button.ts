import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Takes Android's Back button for as long as the component is mounted. */
export function useBackButton(onBack: () => void) {
  useEffect(() => {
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
