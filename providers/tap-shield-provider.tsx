import { useLayoutEffect, useState, type PropsWithChildren } from 'react'
import { useStore } from 'zustand'

import {
  createTapShieldStore,
  type TapShieldState,
} from '@/stores/tap-shield.store'
import { createRequiredContext } from '@/utils/required-context'

const [Provider, useTapShieldStore] =
  createRequiredContext<ReturnType<typeof createTapShieldStore>>(
    'TapShieldProvider',
  )

export function TapShieldProvider({ children }: PropsWithChildren) {
  const [store] = useState(createTapShieldStore)
  return <Provider value={store}>{children}</Provider>
}

export function useTapShield<Slice>(
  selector: (state: TapShieldState) => Slice,
) {
  return useStore(useTapShieldStore(), selector)
}

/** For something that comes and goes under the finger. */
export function useShieldOnOpenAndClose() {
  const raise = useTapShield((state) => state.raise)
  useLayoutEffect(() => {
    raise()
    return raise
  }, [raise])
}
