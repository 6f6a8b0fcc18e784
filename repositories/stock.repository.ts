import { LIMITS } from '@/constants/limits.constant'
import type { Database, Transaction } from '@/repositories/database'
import { PAGE_SIZE, toPage } from '@/repositories/paging'
import { Refusal } from '@/rules/refusal'
import { movesAmong } from '@/rules/stock'
import type { StockChange, StockLevel, StockMovement } from '@/types/stock.type'

// Counts change only here, each with its movement, so a tracked item's count
// is always the sum of its movements.

type Cause = Pick<StockMovement, 'reason' | 'saleNumber'>

const stockOf = (tx: Transaction, itemId: string) =>
  tx.one<Pick<StockLevel, 'stockCount'>>(
    'SELECT stockCount FROM items WHERE id = ?',
    itemId,
  )

async function record(
  tx: Transaction,
  movements: Omit<StockMovement, 'id' | 'movedAt'>[],
) {
  if (movements.length === 0) return
  await tx.run(
    `UPDATE items SET stockCount = value ->> 'stockAfter'
     FROM json_each(?) WHERE items.id = value ->> 'itemId'`,
    JSON.stringify(movements),
  )
  await tx.insert(
    'stockMovements',
    ...movements.map((movement) => ({ ...movement, movedAt: tx.now })),
  )
}

/** Moves the stock of the tracked items among the changes, one for each item. */
export async function moveStock(
  tx: Transaction,
  changes: StockChange[],
  cause: Cause,
) {
  const items = await tx.all<StockLevel>(
    `SELECT id, name, stockCount, lowStockThreshold FROM items
     WHERE id IN (SELECT value ->> 'itemId' FROM json_each(?))`,
    JSON.stringify(changes),
  )
  const moves = movesAmong(items, changes)
  await record(
    tx,
    moves.map(({ itemId, before, after }) => ({
      itemId,
      delta: after - before,
      stockAfter: after,
      ...cause,
    })),
  )
  return moves
}

/** Sets a count. Null stops tracking, and brings the movements to zero. */
export async function recountStock(
  tx: Transaction,
  itemId: string,
  count: number | null,
) {
  if ((count ?? 0) > LIMITS.stock) throw new Refusal('stockTooLarge')
  const { stockCount } = await stockOf(tx, itemId)
  if (count === stockCount) return
  const delta = (count ?? 0) - (stockCount ?? 0)
  await record(tx, [
    { itemId, delta, stockAfter: count, reason: 'count', saleNumber: null },
  ])
}

/** Adds to the count as it stands when the write runs, as for a new batch. */
export const adjustStock = (db: Database, { itemId, delta }: StockChange) =>
  db.write(async (tx) => {
    const { stockCount } = await stockOf(tx, itemId)
    await recountStock(tx, itemId, (stockCount ?? 0) + delta)
  })

/** An item's stock history, newest first. */
export const listMovements = (
  db: Database,
  itemId: string,
  before: number | null,
) =>
  db.read(async (sql) => {
    const movements = await sql.all<StockMovement>(
      `SELECT * FROM stockMovements WHERE itemId = ? AND id < ?
       ORDER BY id DESC LIMIT ${PAGE_SIZE}`,
      itemId,
      before ?? Number.MAX_SAFE_INTEGER,
    )
    return toPage(movements, (last) => last.id)
  })
