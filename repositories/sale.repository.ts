import type { Database, Transaction } from '@/repositories/database'
import {
  insertPayments,
  paymentsOfOrder,
} from '@/repositories/payment.repository'
import type { Sql, Stored } from '@/repositories/sql'
import { moveStock } from '@/repositories/stock.repository'
import { netPaid, settle } from '@/rules/payments'
import { alertsOf, unitsByItem } from '@/rules/stock'
import { checkedTotals } from '@/rules/totals'
import type { Line } from '@/types/line.type'
import type { Sale, SaleDraft, SaleLine, SaleOutcome } from '@/types/sale.type'

export async function readSale(sql: Sql, number: number): Promise<Sale> {
  const sale = await sql.one<Omit<Sale, 'lines'>>(
    `SELECT *, (
       SELECT total(amountCents) FROM payments WHERE orderNumber = s.orderNumber
     ) AS depositCents
     FROM sales s WHERE number = ?`,
    number,
  )
  const lines = await sql.all<Stored<SaleLine>>(
    `SELECT position, itemId, name, unitPriceCents, unitCostCents, taxable, qty
     FROM saleLines WHERE saleNumber = ? ORDER BY position`,
    number,
  )
  return {
    ...sale,
    lines: lines.map((line) => ({ ...line, taxable: line.taxable === 1 })),
  }
}

/** The number of the sale that was saved under an id, if one was. */
export async function findSaleNumber(sql: Sql, id: string) {
  const sale = await sql.first<Pick<Sale, 'number'>>(
    'SELECT number FROM sales WHERE id = ?',
    id,
  )
  return sale?.number ?? null
}

/** Adds lines at the prices they are given, and at their items' costs today. */
export const insertSaleLines = (
  sql: Sql,
  saleNumber: number,
  firstPosition: number,
  lines: Line[],
) =>
  sql.run(
    `INSERT INTO saleLines (saleNumber, position, itemId, name, unitPriceCents,
                            taxable, qty, unitCostCents)
     SELECT ?, ? + key, value ->> 'itemId', value ->> 'name',
            value ->> 'unitPriceCents', value ->> 'taxable', value ->> 'qty',
            coalesce(unitCostCents, 0)
     FROM json_each(?) LEFT JOIN items ON items.id = value ->> 'itemId'`,
    saleNumber,
    firstPosition,
    JSON.stringify(lines),
  )

/** Writes a sale, its lines, its payment and its stock movements. */
export async function insertSale(
  tx: Transaction,
  draft: SaleDraft,
  orderNumber: number | null,
): Promise<SaleOutcome> {
  const saved = await findSaleNumber(tx, draft.id)
  if (saved) return { sale: await readSale(tx, saved), stockAlerts: [] }

  const totals = checkedTotals(draft.lines, draft.taxRate)
  const deposits = orderNumber ? await paymentsOfOrder(tx, orderNumber) : []
  const { transfers, ...paid } = settle(totals.totalCents, deposits, draft)
  const { saleNumber } = await tx.one<{ saleNumber: number }>(
    'SELECT coalesce(max(number), 0) + 1 AS saleNumber FROM sales',
  )

  await tx.insert('sales', {
    number: saleNumber,
    id: draft.id,
    createdAt: tx.now,
    status: 'completed',
    receiptPhone: draft.receiptPhone,
    orderNumber,
    ...totals,
    ...paid,
  })
  await insertSaleLines(tx, saleNumber, 1, draft.lines)
  if (orderNumber) await tx.update('payments', { orderNumber }, { saleNumber })
  await insertPayments(tx, transfers, { saleNumber, paidAt: tx.now })

  const taken = [...unitsByItem(draft.lines)].map(([itemId, units]) => ({
    itemId,
    delta: -units,
  }))
  const moved = await moveStock(tx, taken, { reason: 'sale', saleNumber })
  return {
    sale: await readSale(tx, saleNumber),
    stockAlerts: alertsOf(moved),
    overpaidCents: Math.max(0, -netPaid(transfers)),
  }
}

export const recordSale = (db: Database, draft: SaleDraft) =>
  db.write((tx) => insertSale(tx, draft, null))

export const setReceiptPhone = (
  db: Database,
  { number, receiptPhone }: Pick<Sale, 'number' | 'receiptPhone'>,
) => db.write((tx) => tx.update('sales', { number }, { receiptPhone }))
