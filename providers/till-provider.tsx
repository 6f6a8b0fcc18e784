import { QueryClientProvider, type QueryClient } from '@tanstack/react-query'
import type { PropsWithChildren } from 'react'

import type { Database } from '@/repositories/database'
import type { CartStore } from '@/stores/cart.store'
import type { UnlockStore } from '@/stores/unlock.store'
import { createRequiredContext } from '@/utils/required-context'

/** All that one launch of the app holds. Nothing outlives it in a global. */
export interface Till {
  db: Database
  queryClient: QueryClient
  cartStore: CartStore
  unlockStore: UnlockStore
  /** Starts afresh from what is on the phone, after an erase or a restore. */
  relaunch: () => void
}

const [Provider, useTill] = createRequiredContext<Till>('TillProvider')

export { useTill }

export function TillProvider({
  till,
  children,
}: PropsWithChildren<{ till: Till }>) {
  return (
    <Provider value={till}>
      <QueryClientProvider client={till.queryClient}>
        {children}
      </QueryClientProvider>
    </Provider>
  )
}
