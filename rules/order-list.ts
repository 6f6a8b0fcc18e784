import { isOpen, ORDER_STEPS } from '@/rules/order'
import { ALL_TIME, periodOf } from '@/rules/period'
import type { Order, OrderScope } from '@/types/order.type'
import type { DayKey, Period } from '@/types/period.type'

/** Today takes in what is overdue, so that no order drops out of sight. */
export function pickupPeriod(
  scope: Exclude<OrderScope, 'past'>,
  today: DayKey,
): Period {
  const { end } = periodOf('day', today)
  if (scope === 'tomorrow') return periodOf('day', end)
  return scope === 'today' ? { ...ALL_TIME, end } : ALL_TIME
}

/** Open orders under a heading for each status, and then any closed ones. */
export function groupByStatus(orders: readonly Order[]) {
  const open = orders.filter(isOpen)
  const groups = ORDER_STEPS.flatMap((status) => {
    const group = open.filter((order) => order.status === status)
    return group.length ? [{ status, count: group.length }, ...group] : []
  })
  return [...groups, ...orders.filter((order) => !isOpen(order))]
}
