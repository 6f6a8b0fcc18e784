import { netPaid, refundsFor, settle } from '@/rules/payments'
import { periodOf } from '@/rules/period'
import { unitsByItem } from '@/rules/stock'
import type { Line } from '@/types/line.type'
import type { Tender, Transfer } from '@/types/payment.type'
import type { RevisionChoices, SaleRecord } from '@/types/revision.type'
import type { Sale } from '@/types/sale.type'
import type { StockChange } from '@/types/stock.type'

// What an edit or a void does. The preview and the save both ask these rules.

const isDeposit = (payment: Transfer) => payment.orderNumber !== null

export const USUAL_CHOICES: RevisionChoices = {
  writeBack: true,
  moneyMovesNow: true,
}

export const isFromEarlierDay = (sale: Sale, now: number) =>
  sale.createdAt < periodOf('day', now).start

/**
 * Added units leave stock. With write-back, removed ones return to it, but
 * never more than the sale took.
 */
export function stockChangesFor(
  { sale, stockTaken }: SaleRecord,
  lines: readonly Line[],
  writeBack: boolean,
): StockChange[] {
  const before = unitsByItem(sale.lines)
  const after = unitsByItem(lines)
  return [...new Set([...before.keys(), ...after.keys()])].map((itemId) => {
    const removed = (before.get(itemId) ?? 0) - (after.get(itemId) ?? 0)
    const returnable = writeBack ? (stockTaken[itemId] ?? 0) : 0
    return { itemId, delta: Math.min(removed, returnable) }
  })
}

/** What to collect or give back, so that payments add up to a new total. */
export function transfersForEdit(
  { sale, payments }: SaleRecord,
  totalCents: number,
  { method }: Pick<Tender, 'method'>,
): Transfer[] {
  const amountCents = totalCents - sale.totalCents
  if (amountCents > 0) {
    return [{ kind: 'sale', method, amountCents, orderNumber: null }]
  }
  const corrected = payments.map((payment) =>
    isDeposit(payment) ? payment : { ...payment, method },
  )
  return refundsFor(corrected, -amountCents)
}

export function transfersForVoid(
  { payments }: SaleRecord,
  keepDeposit: boolean,
) {
  const returned = payments.filter((paid) => !(keepDeposit && isDeposit(paid)))
  return refundsFor(returned, netPaid(returned))
}

/**
 * The least cash that can have been handed over, when an edit has to ask for
 * that amount again. Null when there is nothing to ask.
 */
export function cashToAskFor(
  record: SaleRecord,
  totalCents: number,
  { method }: Pick<Tender, 'method'>,
) {
  const dueCents = totalCents - record.sale.depositCents
  const isCovered = totalCents <= (record.sale.tenderedCents ?? 0)
  return method === 'cash' && !isCovered && dueCents > 0 ? dueCents : null
}

/** The cash that a sale left in the drawer at the counter, after its change. */
export const cashKept = (sale: Sale) =>
  sale.method === 'cash' ? sale.totalCents - sale.depositCents : 0

export function tenderedAfterEdit(
  record: SaleRecord,
  totalCents: number,
  tender: Tender,
) {
  if (tender.method !== 'cash') return null
  if (cashToAskFor(record, totalCents, tender) !== null) {
    const deposits = record.payments.filter(isDeposit)
    return settle(totalCents, deposits, tender).tenderedCents
  }
  const { tenderedCents } = record.sale
  if (tenderedCents === null) return totalCents
  // It includes the deposit, so it falls by what is given back of that.
  const transfers = transfersForEdit(record, totalCents, tender)
  return tenderedCents + netPaid(transfers.filter(isDeposit))
}
