import { createStore } from 'zustand'

import { followMenu, withLine, withoutEmpty } from '@/rules/cart'
import type { Cart, CartLine } from '@/types/cart.type'
import type { Item } from '@/types/menu.type'
import type { FinishedSale } from '@/types/sale.type'

export interface CartState {
  open: Cart
  held: Cart[]
  /** Shown on Register until the next sale starts. */
  finished: FinishedSale | null
  actions: {
    add: (line: CartLine) => void
    setQty: (key: string, qty: number) => void
    clear: () => void
    hold: () => void
    /** Holds the open cart, if there is one, in its place. */
    resume: (cart: Cart) => void
    discard: (cart: Cart) => void
    followMenu: (items: Item[]) => void
    dismissNotices: () => void
    keepPhone: (typedPhone: string) => void
    finish: (finished: FinishedSale) => void
    forget: (saleNumber: number) => void
  }
}

export function createCartStore(
  saved: Cart[],
  { newId, now }: { newId: () => string; now: () => number },
) {
  const empty = (): Cart => ({
    id: newId(),
    lines: [],
    notices: [],
    typedPhone: '',
    heldAt: null,
  })

  const withOpenHeld = ({ open, held }: CartState) =>
    open.lines.length ? [...held, { ...open, heldAt: now() }] : held

  const without = (carts: Cart[], { id }: Pick<Cart, 'id'>) =>
    carts.filter((cart) => cart.id !== id)

  return createStore<CartState>((set) => ({
    open: saved.find((cart) => cart.heldAt === null) ?? empty(),
    held: saved.filter((cart) => cart.heldAt !== null),
    finished: null,
    actions: {
      add: (line) =>
        set(({ open }) => ({
          open: {
            ...open,
            lines: withLine(open.lines, line),
            // A number left on an emptied cart was the last customer's.
            typedPhone: open.lines.length ? open.typedPhone : '',
          },
          finished: null,
        })),
      setQty: (key, qty) =>
        set(({ open }) => {
          const lines = open.lines.map((line) =>
            line.key === key ? { ...line, qty } : line,
          )
          return { open: { ...open, lines: withoutEmpty(lines) } }
        }),
      clear: () => set({ open: empty() }),
      hold: () =>
        set((state) => ({ open: empty(), held: withOpenHeld(state) })),
      resume: (cart) =>
        set((state) => ({
          open: { ...cart, heldAt: null },
          held: without(withOpenHeld(state), cart),
          finished: null,
        })),
      discard: (cart) => set(({ held }) => ({ held: without(held, cart) })),
      followMenu: (items) =>
        set(({ open, held }) => ({
          open: followMenu(open, items),
          held: held.map((cart) => followMenu(cart, items)),
        })),
      dismissNotices: () =>
        set(({ open }) => ({ open: { ...open, notices: [] } })),
      keepPhone: (typedPhone) =>
        set(({ open }) => ({ open: { ...open, typedPhone } })),
      finish: (finished) =>
        set(({ open, held }) => ({
          open: open.id === finished.sale.id ? empty() : open,
          held: without(held, finished.sale),
          finished,
        })),
      forget: (saleNumber) =>
        set(({ finished }) => ({
          finished: finished?.sale.number === saleNumber ? null : finished,
        })),
    },
  }))
}

export type CartStore = ReturnType<typeof createCartStore>
