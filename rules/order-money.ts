import { totalsOf } from '@/rules/totals'
import type { Totals } from '@/types/line.type'
import type { Order } from '@/types/order.type'

/** An open order follows today's tax rate; a closed one keeps its last. */
export const orderTotals = (order: Order, taxRate: number) =>
  totalsOf(order.lines, order.closedTaxRate ?? taxRate)

/** Negative when the rate has fallen since the order was prepaid. */
export const balanceOf = (order: Order, taxRate: number) =>
  orderTotals(order, taxRate).totalCents - order.depositCents

/** What an edit gives back. A change of rate alone waits for Checkout. */
export function overpaidByEdit(order: Order, { totalCents, taxRate }: Totals) {
  const hasFallen = totalCents < orderTotals(order, taxRate).totalCents
  return hasFallen ? Math.max(0, order.depositCents - totalCents) : 0
}
