import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { CartHeader } from '@/components/register/cart-header'
import { CartLines } from '@/components/register/cart-lines'
import { CartTotals } from '@/components/register/cart-totals'
import { SaleDone } from '@/components/register/sale-done'
import { useCart } from '@/hooks/use-cart'
import { useItems } from '@/hooks/use-items'
import { cn } from '@/utils/cn'

export const CART_WIDTH = 360

/** Room for two lines, or for one on a short phone. */
const compactHeight = (screenHeight: number) => (screenHeight < 700 ? 188 : 236)

/**
 * Below the grid it keeps one height whatever it holds, until it is opened,
 * so that it never grows under a finger that is on its way to a tile.
 */
export function CartPanel({ isBeside }: { isBeside: boolean }) {
  const { height, fontScale } = useWindowDimensions()
  const finished = useCart((state) => state.finished)
  const cartId = useCart(({ open }) => (open.lines.length ? open.id : null))
  const [openedId, setOpenedId] = useState<string | null>(null)
  const isOpened = cartId !== null && cartId === openedId

  const hasMenu = useItems().length > 0
  if (!hasMenu && !cartId && !finished) return null

  const textGrowth = Math.min(Math.max(fontScale, 1), 1.3)
  const minHeight = compactHeight(height) * textGrowth
  const maxHeight = isOpened ? '88%' : minHeight
  return (
    <View
      className={cn(
        'bg-card px-4 py-1.5',
        isBeside
          ? 'my-4 mr-4 rounded-2xl pb-4'
          : 'rounded-t-3xl border-t border-line',
      )}
      style={isBeside ? { width: CART_WIDTH } : { minHeight, maxHeight }}
    >
      {finished ? (
        <SaleDone key={finished.sale.id} {...finished} />
      ) : (
        <>
          <CartHeader
            isOpened={isOpened}
            onToggle={
              isBeside ? undefined : () => setOpenedId(isOpened ? null : cartId)
            }
          />
          <CartLines />
          <CartTotals />
        </>
      )}
    </View>
  )
}
