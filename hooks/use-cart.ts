import { useCallback, useEffect } from 'react'
import { useStore } from 'zustand'

import { useItems } from '@/hooks/use-items'
import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'
import { useTill } from '@/providers/till-provider'
import { hasRoomFor } from '@/rules/cart'
import type { CartState } from '@/stores/cart.store'
import type { Line } from '@/types/line.type'

export const useCart = <Slice>(selector: (state: CartState) => Slice) =>
  useStore(useTill().cartStore, selector)

export const useCartActions = () => useCart((state) => state.actions)

/** Narrow, so that a tap redraws one tile. */
export const useQtyInCart = (itemId: string) =>
  useCart(({ open }) => open.lines.find(({ key }) => key === itemId)?.qty ?? 0)

export function useAddToCart() {
  const { cartStore } = useTill()
  const { crypto, feedback } = useDevice()
  return useCallback(
    (line: Line) => {
      const { open, actions } = cartStore.getState()
      if (!hasRoomFor(open.lines, line)) {
        return feedback.toast(t('refusals.qtyTooLarge'), 'error')
      }
      actions.add({ ...line, key: line.itemId ?? crypto.uuid() })
      feedback.haptic('tap')
    },
    [cartStore, crypto, feedback],
  )
}

/** Keeps every cart at the menu's present names and prices. */
export function useCartsFollowMenu() {
  const items = useItems()
  const { followMenu } = useCartActions()
  useEffect(() => followMenu(items), [followMenu, items])
}
