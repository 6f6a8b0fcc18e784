import type { Database, Transaction } from '@/repositories/database'
import { markDepositKept } from '@/repositories/order-status.repository'
import {
  insertPayments,
  paymentsOfSale,
} from '@/repositories/payment.repository'
import { insertSaleLines, readSale } from '@/repositories/sale.repository'
import type { Sql } from '@/repositories/sql'
import { moveStock } from '@/repositories/stock.repository'
import { withoutEmpty } from '@/rules/cart'
import { Refusal } from '@/rules/refusal'
import {
  stockChangesFor,
  tenderedAfterEdit,
  transfersForEdit,
  transfersForVoid,
} from '@/rules/revision'
import { alertsOf } from '@/rules/stock'
import { checkedTotals } from '@/rules/totals'
import type { Line } from '@/types/line.type'
import type { Transfer } from '@/types/payment.type'
import type {
  EditedLine,
  RevisionChoices,
  SaleEdit,
  SaleRecord,
  SaleRevision,
  SaleVersion,
  SaleVoid,
} from '@/types/revision.type'
import type { Sale, SaleOutcome } from '@/types/sale.type'

async function readRecord(sql: Sql, number: number): Promise<SaleRecord> {
  const history = await sql.json<Pick<SaleRecord, 'revisions' | 'stockTaken'>>(
    `SELECT json_object(
       'revisions', json((
         SELECT json_group_array(json_object(
           'revision', revision, 'revisedAt', revisedAt, 'kind', kind,
           'reason', reason, 'saleBefore', json(saleBefore),
           'stockMoved', json(stockMoved)) ORDER BY revision)
         FROM saleRevisions WHERE saleNumber = ?1)),
       'stockTaken', json((
         SELECT json_group_object(itemId, taken) FROM (
           SELECT itemId, -sum(delta) AS taken
           FROM stockMovements WHERE saleNumber = ?1 GROUP BY itemId)))
     ) AS json`,
    number,
  )
  return {
    sale: await readSale(sql, number),
    payments: await paymentsOfSale(sql, number),
    ...history,
  }
}

export const getSaleRecord = (db: Database, number: number) =>
  db.read((sql) => readRecord(sql, number))

async function readUnchanged(sql: Sql, { number, revision }: SaleVersion) {
  const record = await readRecord(sql, number)
  if (record.sale.status === 'voided') throw new Refusal('saleVoided')
  if (record.sale.revision !== revision) throw new Refusal('saleChanged')
  return record
}

interface Revision
  extends RevisionChoices, Pick<SaleRevision, 'kind' | 'reason'> {
  lines: Line[]
  transfers: Transfer[]
}

/** Moves the money and the stock, and files what the sale was before. */
async function revise(
  tx: Transaction,
  record: SaleRecord,
  { kind, reason, lines, transfers, writeBack, moneyMovesNow }: Revision,
): Promise<SaleOutcome> {
  const { sale } = record
  const saleNumber = sale.number
  const revision = sale.revision + 1

  await insertPayments(
    tx,
    moneyMovesNow
      ? transfers
      : transfers.map((transfer) => ({ ...transfer, kind: 'correction' })),
    { saleNumber, paidAt: moneyMovesNow ? tx.now : sale.createdAt },
  )
  const changes = stockChangesFor(record, lines, writeBack)
  const moved = await moveStock(tx, changes, { reason: kind, saleNumber })

  await tx.insert('saleRevisions', {
    saleNumber,
    revision,
    revisedAt: tx.now,
    kind,
    reason,
    saleBefore: JSON.stringify(sale),
    stockMoved: JSON.stringify(moved),
  })
  await tx.update('sales', { number: saleNumber }, { revision })
  return { sale: await readSale(tx, saleNumber), stockAlerts: alertsOf(moved) }
}

/** Of a line that was sold, only the quantity can change. */
async function rewriteLines(tx: Transaction, sale: Sale, edited: EditedLine[]) {
  const kept = withoutEmpty(edited)
  await tx.run(
    `DELETE FROM saleLines WHERE saleNumber = ?
     AND position NOT IN (SELECT value FROM json_each(?))`,
    sale.number,
    JSON.stringify(kept.flatMap((line) => line.position ?? [])),
  )
  for (const { position, qty } of kept.filter((line) => line.position)) {
    await tx.update('saleLines', { saleNumber: sale.number, position }, { qty })
  }
  const lastPosition = Math.max(...sale.lines.map((line) => line.position))
  const added = kept.filter((line) => line.position === null)
  await insertSaleLines(tx, sale.number, lastPosition + 1, added)
  return (await readSale(tx, sale.number)).lines
}

export const editSale = (db: Database, edit: SaleVersion & SaleEdit) =>
  db.write(async (tx) => {
    const { number, method, note } = edit
    const record = await readUnchanged(tx, edit)
    const lines = await rewriteLines(tx, record.sale, edit.lines)
    const totals = checkedTotals(lines, record.sale.taxRate)
    const tenderedCents = tenderedAfterEdit(record, totals.totalCents, edit)

    await tx.update(
      'sales',
      { number },
      { ...totals, method, tenderedCents, note, editedAt: tx.now },
    )
    await tx.run(
      `UPDATE payments SET method = ?
       WHERE saleNumber = ? AND orderNumber IS NULL`,
      method,
      number,
    )
    return revise(tx, record, {
      ...edit,
      kind: 'edit',
      reason: '',
      lines,
      transfers: transfersForEdit(record, totals.totalCents, edit),
    })
  })

export const voidSale = (db: Database, request: SaleVersion & SaleVoid) =>
  db.write(async (tx) => {
    const record = await readUnchanged(tx, request)
    const { number, orderNumber } = record.sale

    await tx.update('sales', { number }, { status: 'voided' })
    if (orderNumber && request.keepDeposit) {
      await markDepositKept(tx, orderNumber, record.sale.depositCents)
    }
    return revise(tx, record, {
      ...request,
      kind: 'void',
      lines: [],
      transfers: transfersForVoid(record, request.keepDeposit),
    })
  })
