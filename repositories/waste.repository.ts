import type { Database } from '@/repositories/database'
import { moveStock } from '@/repositories/stock.repository'
import type { WasteEntry } from '@/types/closing.type'

const WASTE = { reason: 'waste', saleNumber: null } as const

/** Its cost is fixed now, at the item's unit cost. */
export const logWaste = (
  db: Database,
  { id, day, itemId, qty }: Omit<WasteEntry, 'name' | 'costCents'>,
) =>
  db.write(async (tx) => {
    const [moved] = await moveStock(tx, [{ itemId, delta: -qty }], WASTE)
    const item = await tx.one<{ name: string; unitCostCents: number }>(
      'SELECT name, unitCostCents FROM items WHERE id = ?',
      itemId,
    )
    await tx.insert('wasteEntries', {
      id,
      day,
      itemId,
      qty,
      name: item.name,
      costCents: qty * item.unitCostCents,
      stockTaken: moved ? qty : 0,
    })
  })

/** Puts back the stock that the entry took. */
export const deleteWaste = (db: Database, id: string) =>
  db.write(async (tx) => {
    const taken = await tx.all<{ itemId: string; delta: number }>(
      'SELECT itemId, stockTaken AS delta FROM wasteEntries WHERE id = ?',
      id,
    )
    await moveStock(tx, taken, WASTE)
    await tx.run('DELETE FROM wasteEntries WHERE id = ?', id)
  })
