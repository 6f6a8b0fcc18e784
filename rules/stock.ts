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

/** Quantities by item id. An item can stand on two lines at two prices. */
export function unitsByItem(lines: readonly Line[]) {
  const units = new Map<string, number>()
  for (const { itemId, qty } of lines) {
    if (itemId !== null) units.set(itemId, (units.get(itemId) ?? 0) + qty)
  }
  return units
}

/** What changes do to items as they stand: nothing to the untracked ones. */
export const movesAmong = (
  items: readonly StockLevel[],
  changes: StockChange[],
) =>
  changes.flatMap(({ itemId, delta }): StockMove[] => {
    const item = items.find(({ id }) => id === itemId)
    if (!item || item.stockCount === null || delta === 0) return []
    const { name, stockCount: before, lowStockThreshold: threshold } = item
    return [{ itemId, name, before, after: before + delta, threshold }]
  })
