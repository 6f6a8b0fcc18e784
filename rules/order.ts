import { lineOfItem } from '@/rules/menu'
import { ALL_TIME, periodOf } from '@/rules/period'
import { Refusal } from '@/rules/refusal'
import { totalsOf } from '@/rules/totals'
import type { Totals } from '@/types/line.type'
import type { Item } from '@/types/menu.type'
import type {
  Order,
  OrderDetails,
  OrderScope,
  OrderStatus,
} from '@/types/order.type'
import type { DayKey, Period } from '@/types/period.type'
import { dayjs } from '@/utils/dayjs'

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

/** Today takes in what is overdue, so that no order drops out of sight. */
export function pickupPeriod(
  scope: Exclude<OrderScope, 'past'>,
  today: DayKey,
): Period {
  const { end } = periodOf('day', today)
  if (scope === 'tomorrow') return periodOf('day', end)
  return scope === 'today' ? { ...ALL_TIME, end } : ALL_TIME
}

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

/** What an edit gives back. A change of rate alone waits for Checkout. */
export function overpaidByEdit(order: Order, { totalCents, taxRate }: Totals) {
  const hasFallen = totalCents < orderTotals(order, taxRate).totalCents
  return hasFallen ? Math.max(0, order.depositCents - totalCents) : 0
}

/** When each step was reached, or null. */
export const stepTimes = (order: Order) => ({
  pending: order.createdAt,
  confirmed: order.confirmedAt,
  ready: order.readyAt,
  completed: order.status === 'completed' ? order.closedAt : null,
})

/** Open orders under a heading for each status, and then any closed ones. */
export function groupByStatus(orders: readonly Order[]) {
  const open = orders.filter(isOpen)
  const groups = ORDER_STEPS.flatMap((status) => {
    const group = open.filter((order) => order.status === status)
    return group.length ? [{ status, count: group.length }, ...group] : []
  })
  return [...groups, ...orders.filter((order) => !isOpen(order))]
}

/** A new order for tomorrow morning: blank, or like another at today's prices. */
export function startOrder(
  today: DayKey,
  items: readonly Item[],
  like?: Order,
): OrderDetails {
  const lines = (like?.lines ?? []).map((line) => {
    const item = items.find(({ id }) => id === line.itemId)
    return item ? lineOfItem(item, line.qty) : line
  })
  return {
    customerName: like?.customerName ?? '',
    phone: like?.phone ?? null,
    notes: like?.notes ?? '',
    pickupAt: dayjs(today).add(1, 'day').hour(10).valueOf(),
    lines,
  }
}
