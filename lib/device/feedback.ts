import { toast } from 'burnt'
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics'

import type { Feedback } from '@/ports/feedback.port'

const TOAST_SECONDS = { done: 2, error: 4 }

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
