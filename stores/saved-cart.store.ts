import { shallow } from 'zustand/shallow'

import { t } from '@/i18n'
import type { Device } from '@/ports/device.port'
import { listUnpaidCarts, saveCarts } from '@/repositories/cart.repository'
import type { Database } from '@/repositories/database'
import { createCartStore, type CartState } from '@/stores/cart.store'

const cartsOf = ({ open, held }: CartState) => [open, ...held]

/** A cart store that starts from the saved carts, and saves every change. */
export async function openCartStore(
  db: Database,
  { crypto, clock, feedback }: Device,
) {
  const store = createCartStore(await listUnpaidCarts(db), {
    newId: () => crypto.uuid(),
    now: () => clock.now(),
  })
  store.subscribe((state, previous) => {
    if (shallow(cartsOf(state), cartsOf(previous))) return
    saveCarts(db, cartsOf(state)).catch(() =>
      feedback.toast(t('register.cartNotSaved'), 'error'),
    )
  })
  return store
}
