import { Refusal } from '@/rules/refusal'
import { totalsOf } from '@/rules/totals'
import type { Order, OrderStatus } from '@/types/order.type'

export const ORDER_STEPS = [
  'pending',
  'confirmed',
  'ready',
  'completed',
] as const

const NEXT_STEP = {
  pending: 'confirmed',
  confirmed: 'ready',
  ready: 'completed',
  completed: null,
  cancelled: null,
} as const

export const nextStep = (status: OrderStatus) => NEXT_STEP[status]

export const isOpen = (order: Pick<Order, 'status'>) =>
  nextStep(order.status) !== null

export const isOverdue = (order: Order, now: number) =>
  isOpen(order) && order.pickupAt < now

export function checkOpen(order: Pick<Order, 'status'>) {
  if (!isOpen(order)) throw new Refusal('orderClosed')
}

/** An open order can take its one next step, or be cancelled. */
export function checkMove(order: Pick<Order, 'status'>, to: OrderStatus) {
  checkOpen(order)
  if (to !== 'cancelled' && to !== nextStep(order.status)) {
    throw new Refusal('orderStep')
  }
}

/** An open order follows today's tax rate; a closed one keeps its last. */
export const orderTotals = (order: Order, taxRate: number) =>
  totalsOf(order.lines, order.closedTaxRate ?? taxRate)

/** Negative when the rate has fallen since the order was prepaid. */
export const balanceOf = (order: Order, taxRate: number) =>
  orderTotals(order, taxRate).totalCents - order.depositCents
