import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** On a phone, the role of alert does not make a screen reader speak. */
export function useAnnounce(message: string | null | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
