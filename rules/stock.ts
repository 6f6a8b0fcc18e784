import type { Line } from '@/types/line.type'
import type { Item } from '@/types/menu.type'
import type {
  StockAlert,
  StockChange,
  StockLevel,
  StockMove,
} from '@/types/stock.type'

export const isLowStock = ({ archived, stockCount, lowStockThreshold }: Item) =>
  !archived && stockCount !== null && stockCount <= lowStockThreshold

/** Low is told once, on crossing the threshold; negative on every fall. */
export const alertsOf = (moves: readonly StockMove[]) =>
  moves.flatMap(({ name, before, after, threshold }): StockAlert[] => {
    const alert = { name, stockCount: after }
    if (after < 0 && after < before) return [{ ...alert, level: 'negative' }]
    const crossed = before > threshold && after <= threshold
    return crossed ? [{ ...alert, level: 'low' }] : []
  })

/** What a change does to an item: nothing, unless its stock is tracked. */
export const moveOf = (item: StockLevel, delta: number): StockMove | null =>
  item.stockCount === null || delta === 0
    ? null
    : {
        name: item.name,
        before: item.stockCount,
        after: item.stockCount + delta,
        threshold: item.lowStockThreshold,
      }

/** Quantities by item id. An item can stand on two lines at two prices. */
export function unitsByItem(lines: readonly Line[]) {
  const units = new Map<string, number>()
  for (const { itemId, qty } of lines) {
    if (itemId !== null) units.set(itemId, (units.get(itemId) ?? 0) + qty)
  }
  return units
}

/** What some changes would do to the items as they stand. */
export const movesAmong = (items: readonly Item[], changes: StockChange[]) =>
  changes.flatMap(({ itemId, delta }) => {
    const item = items.find(({ id }) => id === itemId)
    return (item && moveOf(item, delta)) ?? []
  })
