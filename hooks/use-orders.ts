import { useToday } from '@/hooks/use-clock'
import { usePagedRead, useRead } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import { suggestCustomers } from '@/repositories/customer.repository'
import {
  countOrdersDue,
  getOrder,
  listOpenOrders,
  listPastOrders,
} from '@/repositories/order-list.repository'
import {
  advanceOrder,
  closeOrder,
} from '@/repositories/order-status.repository'
import {
  addDeposit,
  createOrder,
  editOrder,
  undoDeposit,
} from '@/repositories/order.repository'
import { pickupPeriod } from '@/rules/order-list'
import { periodOf } from '@/rules/period'
import type { OrderScope } from '@/types/order.type'
import type { DayKey } from '@/types/period.type'

export function useOrderList(scope: OrderScope, search: string) {
  const today = useToday()
  return usePagedRead({
    key: ['orders', scope, search, today],
    topics: ['orders'],
    keepPrevious: search !== '',
    async read(db, from) {
      if (scope === 'past') return listPastOrders(db, search, from)
      const due = pickupPeriod(scope, today)
      return { rows: await listOpenOrders(db, due, search), next: null }
    },
  })
}

export const useOrdersPromised = (day: DayKey) =>
  useRead({
    key: ['orders-promised', day],
    topics: ['orders'],
    read: (db) => listOpenOrders(db, periodOf('day', day), ''),
  })

/** How many open orders are due today or overdue. */
export function useOrdersDue() {
  const today = useToday()
  const { data = 0 } = useRead({
    key: ['orders-due', today],
    topics: ['orders'],
    read: (db) => countOrdersDue(db, pickupPeriod('today', today).end),
  })
  return data
}

export const useOrder = (number: number) =>
  useRead({
    key: ['order', number],
    topics: ['orders'],
    read: (db) => getOrder(db, number),
  })

export function useCustomersLike(name: string) {
  const { data = [] } = useRead({
    key: ['customers', name],
    topics: ['orders'],
    keepPrevious: true,
    read: async (db) => (name.trim() ? suggestCustomers(db, name) : []),
  })
  return data
}

export const useCreateOrder = () =>
  useWrite(createOrder, { changes: ['orders'] })

export const useEditOrder = () => useWrite(editOrder, { changes: ['orders'] })

export const useAddDeposit = () => useWrite(addDeposit, { changes: ['orders'] })

export const useUndoDeposit = () =>
  useWrite(undoDeposit, { changes: ['orders'] })

export const useAdvanceOrder = () =>
  useWrite(advanceOrder, { changes: ['orders'] })

export const useCloseOrder = () => useWrite(closeOrder, { changes: ['orders'] })
