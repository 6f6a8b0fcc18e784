import type { Order } from '@/types/order.type'

interface Batch {
  itemId: string
  name: string
  qty: number
  /** How many of them are in orders that are ready already. */
  readyQty: number
}

/** How many of each menu item the orders ask for, the most first. */
export function batchesFor(orders: readonly Order[]) {
  const batches = new Map<string, Batch>()
  for (const { lines, status } of orders) {
    for (const { itemId, name, qty } of lines) {
      if (itemId === null) continue
      const batch = batches.get(itemId) ?? { itemId, name, qty: 0, readyQty: 0 }
      batch.qty += qty
      if (status === 'ready') batch.readyQty += qty
      batches.set(itemId, batch)
    }
  }
  return [...batches.values()].sort((a, b) => b.qty - a.qty)
}

/** Whether a count is not enough, and the baker has to read the order. */
export const isCustomOrder = ({ notes, lines }: Order) =>
  notes !== '' || lines.some((line) => line.itemId === null)
