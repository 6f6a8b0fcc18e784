import { useEffect } from 'react'
import { useStore } from 'zustand'

import { onTick } from '@/hooks/use-clock'
import { useTill } from '@/providers/till-provider'

export const useIsUnlocked = () =>
  useStore(useTill().unlockStore, (state) => state.activeAt !== null)

export const useUnlockActions = () =>
  useStore(useTill().unlockStore, (state) => state.actions)

export function useAutoLock() {
  const { lockIfIdle } = useUnlockActions()
  useEffect(() => onTick(lockIfIdle), [lockIfIdle])
}
