import { Refusal } from '@/rules/refusal'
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
  isOpen(order) && order.pickupAt <= now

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

/** When each step was reached, or null. */
export const stepTimes = (order: Order) => ({
  pending: order.createdAt,
  confirmed: order.confirmedAt,
  ready: order.readyAt,
  completed: order.status === 'completed' ? order.closedAt : null,
})
