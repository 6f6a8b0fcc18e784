import type { Database } from '@/repositories/database'
import { takingsOfEach } from '@/repositories/report.repository'
import { dayKeyOf } from '@/rules/period'
import type { Period } from '@/types/period.type'
import type {
  ListedPurchase,
  Purchase,
  PurchaseLine,
  Spending,
} from '@/types/purchase.type'
import { sumBy } from '@/utils/sum-by'

/** Null once it has been deleted. */
export const getPurchase = (db: Database, id: string) =>
  db.read(async (sql): Promise<Purchase | null> => {
    const purchase = await sql.first<Omit<Purchase, 'lines'>>(
      'SELECT * FROM purchases WHERE id = ?',
      id,
    )
    const lines = await sql.all<PurchaseLine>(
      `SELECT description, amountCents FROM purchaseLines
       WHERE purchaseId = ? ORDER BY position`,
      id,
    )
    return purchase && { ...purchase, lines }
  })

/** Adds a purchase, or replaces the one with this id. */
export const savePurchase = (db: Database, { lines, ...purchase }: Purchase) =>
  db.write(async (tx) => {
    await tx.run('DELETE FROM purchases WHERE id = ?', purchase.id)
    await tx.insert('purchases', purchase)
    await tx.insert(
      'purchaseLines',
      ...lines.map((line, index) => ({
        ...line,
        purchaseId: purchase.id,
        position: index + 1,
      })),
    )
  })

export const deletePurchase = (db: Database, id: string) =>
  db.write((tx) => tx.run('DELETE FROM purchases WHERE id = ?', id))

export const getSpending = (db: Database, period: Period) =>
  db.read(async (sql): Promise<Spending> => {
    const days = [dayKeyOf(period.start), dayKeyOf(period.end)]
    const takings = await takingsOfEach(sql, [period])
    const { wasteCostCents } = await sql.one<{ wasteCostCents: number }>(
      `SELECT total(costCents) AS wasteCostCents FROM wasteEntries
       WHERE day >= ? AND day < ?`,
      ...days,
    )
    return {
      wasteCostCents,
      revenueCents: sumBy(takings, (taken) => taken.revenueCents),
      purchases: await sql.all<ListedPurchase>(
        `SELECT id, vendor, purchasedOn, totalCents, category FROM purchases
         WHERE purchasedOn >= ? AND purchasedOn < ?
         ORDER BY purchasedOn DESC, rowid DESC`,
        ...days,
      ),
    }
  })
