import { PAYMENT_METHODS } from '@/constants/payment.constant'
import { Refusal } from '@/rules/refusal'
import type { Payment, Tender, Transfer } from '@/types/payment.type'
import type { Sale } from '@/types/sale.type'
import { sumBy } from '@/utils/sum-by'

export const netPaid = (payments: readonly Transfer[]) =>
  sumBy(payments, (payment) => payment.amountCents)

export const netByMethod = (payments: readonly Transfer[]) =>
  PAYMENT_METHODS.map((method) => ({
    method,
    amountCents: netPaid(payments.filter((paid) => paid.method === method)),
  })).filter(({ amountCents }) => amountCents !== 0)

/** What the bakery still holds of each payment, newest first. */
function stillHeld<Paid extends Transfer>(payments: readonly Paid[]) {
  const held: Paid[] = []
  for (const payment of payments) {
    if (payment.amountCents > 0) held.unshift({ ...payment })
    let returned = Math.max(0, -payment.amountCents)
    for (const source of held) {
      if (source.method !== payment.method) continue
      if (source.orderNumber !== payment.orderNumber) continue
      const share = Math.min(returned, source.amountCents)
      source.amountCents -= share
      returned -= share
    }
  }
  return held.filter((source) => source.amountCents > 0)
}

/**
 * The refunds that give an amount back out of payments listed oldest first:
 * from the newest, each up to what is left of it.
 */
export function refundsFor(payments: readonly Transfer[], cents: number) {
  const refunds: Transfer[] = []
  let owed = cents
  for (const { method, orderNumber, amountCents } of stillHeld(payments)) {
    const share = Math.min(owed, amountCents)
    if (share <= 0) break
    refunds.push({ kind: 'refund', method, orderNumber, amountCents: -share })
    owed -= share
  }
  return refunds
}

interface Settlement extends Pick<Sale, 'method' | 'tenderedCents'> {
  transfers: Transfer[]
}

/** Squares a sale's total with its deposits and what is paid at Checkout. */
export function settle(
  totalCents: number,
  deposits: readonly Transfer[],
  { method, cashCents }: Tender,
): Settlement {
  const depositCents = netPaid(deposits)
  const dueCents = totalCents - depositCents
  const [lastDeposit] = stillHeld(deposits)

  if (lastDeposit && dueCents <= 0) {
    return {
      method: lastDeposit.method,
      tenderedCents: lastDeposit.method === 'cash' ? totalCents : null,
      transfers: refundsFor(deposits, -dueCents),
    }
  }

  const handedOver = cashCents ?? 0
  if (method === 'cash' && handedOver < dueCents) throw new Refusal('cashShort')
  return {
    method,
    tenderedCents: method === 'cash' ? depositCents + handedOver : null,
    transfers:
      dueCents > 0
        ? [{ kind: 'sale', method, amountCents: dueCents, orderNumber: null }]
        : [],
  }
}

/** Null for a sale that was not paid in cash. */
export const changeOf = (sale: Pick<Sale, 'tenderedCents' | 'totalCents'>) =>
  sale.tenderedCents === null ? null : sale.tenderedCents - sale.totalCents

/** The latest deposit that stands, unless money has been given back since. */
export function depositToUndo(payments: readonly Payment[]) {
  const [last] = stillHeld(payments)
  const isRefunded = payments.some(
    ({ kind, id }) => last && kind === 'refund' && id > last.id,
  )
  return isRefunded ? undefined : last
}
