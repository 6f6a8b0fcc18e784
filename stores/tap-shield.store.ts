import { createStore } from 'zustand'

/** Longer than the gap within a double tap. */
export const DOUBLE_TAP_MS = 550

/** How far the shield extends from the tap, in points. */
export const SHIELD_REACH = 28

interface Spot {
  pageX: number
  pageY: number
}

/**
 * When a tap closes a dialog or changes the screen, the second half of a
 * double tap would land on whatever is there now. The shield covers just that
 * spot, so a quick tap anywhere else still counts.
 */
export interface TapShieldState {
  covered: Spot | null
  noteTouch: (spot: Spot) => void
  /** Call when what lies under the finger has changed. */
  raise: () => void
}

export const createTapShieldStore = () =>
  createStore<TapShieldState>((set, get) => {
    let recent: Spot | null = null
    let timer: ReturnType<typeof setTimeout> | undefined

    function forget() {
      recent = null
      set({ covered: null })
    }

    return {
      covered: null,
      noteTouch({ pageX, pageY }) {
        const { covered } = get()
        const isShielded =
          covered &&
          Math.max(
            Math.abs(pageX - covered.pageX),
            Math.abs(pageY - covered.pageY),
          ) <= SHIELD_REACH
        if (isShielded) return
        recent = { pageX, pageY }
        set({ covered: null })
        clearTimeout(timer)
        timer = setTimeout(forget, DOUBLE_TAP_MS)
      },
      raise: () => set({ covered: recent }),
    }
  })
