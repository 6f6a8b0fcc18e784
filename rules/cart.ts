import { LIMITS } from '@/constants/limits.constant'
import { lineOfItem } from '@/rules/menu'
import type { Cart, CartNotice } from '@/types/cart.type'
import type { Line } from '@/types/line.type'
import type { Item } from '@/types/menu.type'

const isSameItem = (a: Line, b: Line) =>
  a.itemId !== null &&
  a.itemId === b.itemId &&
  a.unitPriceCents === b.unitPriceCents &&
  a.taxable === b.taxable

export const hasRoomFor = (lines: readonly Line[], added: Line) =>
  lines.every(
    (line) => !isSameItem(line, added) || line.qty + added.qty <= LIMITS.qty,
  )

/** Joins the line of the same item at the same price, or goes last. */
export function withLine<L extends Line>(lines: readonly L[], added: L): L[] {
  const twin = lines.find((line) => isSameItem(line, added))
  return twin ? withQty(lines, twin, twin.qty + added.qty) : [...lines, added]
}

export const withQty = <L extends Line>(
  lines: readonly L[],
  changed: L,
  qty: number,
) => lines.map((line) => (line === changed ? { ...line, qty } : line))

export const withoutEmpty = <L extends Line>(lines: readonly L[]) =>
  lines.filter((line) => line.qty > 0)

function noticeFor(line: Line, item: Item): CartNotice | null {
  const now = { name: item.name, priceCents: item.priceCents }
  if (item.archived) return { kind: 'archived', ...now }
  if (now.priceCents !== line.unitPriceCents)
    return { kind: 'repriced', ...now }
  return item.taxable === line.taxable ? null : { kind: 'taxChanged', ...now }
}

/** Brings a cart up to date with the menu. The same cart if it already is. */
export function followMenu(cart: Cart, items: readonly Item[]): Cart {
  const notices = [...cart.notices]
  const lines = cart.lines.map((line) => {
    const item = items.find(({ id }) => id === line.itemId)
    const notice = item && noticeFor(line, item)
    if (notice) notices.push(notice)
    if (!item || (!notice && item.name === line.name)) return line
    return { ...line, ...lineOfItem(item, item.archived ? 0 : line.qty) }
  })
  return lines.every((line, index) => line === cart.lines[index])
    ? cart
    : { ...cart, lines: withoutEmpty(lines), notices }
}
