import { lineOfItem } from '@/rules/menu'
import type { Item } from '@/types/menu.type'
import type { Order, OrderDetails } from '@/types/order.type'
import type { DayKey } from '@/types/period.type'
import { dayjs } from '@/utils/dayjs'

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
