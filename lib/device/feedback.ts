import { toast } from 'burnt'
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics'
import { Platform } from 'react-native'

import type { Feedback } from '@/ports/feedback.port'

// burnt hands Android its seconds times 1,000, but Android takes only a flag:
// 1 for a long toast, and anything else for a short one.
const ANDROID_LONG = 1 / 1_000

const TOAST_SECONDS = {
  done: 2,
  error: Platform.OS === 'android' ? ANDROID_LONG : 4,
}

const HAPTICS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
}

export const feedback: Feedback = {
  toast(title, kind) {
    toast({ title, preset: kind, duration: TOAST_SECONDS[kind] })
  },
  // A tablet with no motor refuses, which is nothing to tell anyone.
  haptic: (kind) => void Promise.allSettled([HAPTICS[kind]()]),
}
