import { useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { useDevice } from '@/providers/device-provider'
import { dayKeyOf } from '@/rules/period'
import type { DayKey } from '@/types/period.type'

const MINUTE_MS = 60_000

/** Calls back each second, and at once when the app comes to the front. */
export function onTick(listener: () => void) {
  const timer = setInterval(listener, 1_000)
  const subscription = AppState.addEventListener('change', listener)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

/** Follows the time, and draws again only when the reading changes. */
export function useClock<Reading>(read: (now: number) => Reading) {
  const { clock } = useDevice()
  return useSyncExternalStore(onTick, () => read(clock.now()))
}

export const useMinute = () => useClock((now) => now - (now % MINUTE_MS))

export const useToday = () => useClock(dayKeyOf)

/** A day that the user can change, and that otherwise moves on at midnight. */
export function useChosenDay() {
  const today = useToday()
  const [chosen, setChosen] = useState<DayKey | null>(null)
  const choose = (day: DayKey) => setChosen(day >= today ? null : day)
  return [chosen ?? today, choose] as const
}
