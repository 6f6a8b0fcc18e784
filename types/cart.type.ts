import type { Line } from '@/types/line.type'

export interface CartLine extends Line {
  /** The item's id, or one of its own for a custom line. */
  key: string
}

/** Something the menu changed in a cart. */
export interface CartNotice {
  kind: 'archived' | 'repriced' | 'taxChanged'
  name: string
  priceCents: number
}

export interface Cart {
  /** Becomes the sale's id, which is how a paid cart is known after a crash. */
  id: string
  lines: CartLine[]
  notices: CartNotice[]
  /** The receipt phone, if it was typed at Checkout before going back. */
  typedPhone: string
  /** Null for the cart that is open on Register. */
  heldAt: number | null
}
