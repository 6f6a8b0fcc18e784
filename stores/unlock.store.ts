import { createStore } from 'zustand'

import { PIN } from '@/constants/pin.constant'
import type { Clock } from '@/ports/clock.port'

interface UnlockState {
  /** The owner's last touch on an admin screen, or null while locked. */
  activeAt: number | null
  actions: {
    unlock: () => void
    lock: () => void
    lockIfIdle: () => void
    noteActivity: () => void
  }
}

export const createUnlockStore = (clock: Clock) =>
  createStore<UnlockState>((set, get) => {
    const unlock = () => set({ activeAt: clock.now() })
    const lock = () => set({ activeAt: null })

    /** A clock that was set back ends the session, and cannot stretch it. */
    function isLive() {
      const { activeAt } = get()
      if (activeAt === null) return false
      const idleMs = clock.now() - activeAt
      return idleMs >= 0 && idleMs < PIN.sessionMs
    }

    return {
      activeAt: null,
      actions: {
        unlock,
        lock,
        lockIfIdle() {
          if (!isLive()) lock()
        },
        noteActivity: () => (isLive() ? unlock() : lock()),
      },
    }
  })

export type UnlockStore = ReturnType<typeof createUnlockStore>
