import { useCartActions } from '@/hooks/use-cart'
import { usePagedRead, useRead } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import type { Topic } from '@/providers/query-client'
import type { Database } from '@/repositories/database'
import { pickUpOrder } from '@/repositories/order-status.repository'
import {
  editSale,
  getSaleRecord,
  voidSale,
} from '@/repositories/revision.repository'
import { listSales } from '@/repositories/sale-list.repository'
import { recordSale, setReceiptPhone } from '@/repositories/sale.repository'
import type { SaleFilter } from '@/types/sale-list.type'
import type { SaleOutcome } from '@/types/sale.type'

/** Saves a sale, and then hands it to Register to show. */
function useSelling<Draft>(
  sell: (db: Database, draft: Draft) => Promise<SaleOutcome>,
  changes: Topic[],
) {
  const { finish } = useCartActions()
  return useWrite(
    async (db, draft: Draft & { typedPhone: string }, { feedback }) => {
      const outcome = await sell(db, draft)
      finish({ ...outcome, typedPhone: draft.typedPhone })
      feedback.haptic('success')
    },
    { changes, urgent: true },
  )
}

export const useCompleteSale = () => useSelling(recordSale, ['sales', 'items'])

export const useCompletePickup = () =>
  useSelling(pickUpOrder, ['sales', 'items', 'orders'])

export const useSetReceiptPhone = () =>
  useWrite(setReceiptPhone, { changes: ['sales'] })

export const useSaleList = (filter: SaleFilter) =>
  usePagedRead({
    key: ['sales', filter],
    topics: ['sales'],
    read: (db, before) => listSales(db, filter, before),
    keepPrevious: filter.search !== undefined,
  })

export const useSaleRecord = (number: number) =>
  useRead({
    key: ['sale', number],
    topics: ['sales'],
    read: (db) => getSaleRecord(db, number),
  })

/** Register stops showing a sale that has changed since it was rung up. */
function useRevision<Input>(
  revise: (db: Database, input: Input) => Promise<SaleOutcome>,
) {
  const { forget } = useCartActions()
  return useWrite(
    async (db, input: Input) => {
      const outcome = await revise(db, input)
      forget(outcome.sale.number)
      return outcome
    },
    { changes: ['sales', 'items', 'orders'] },
  )
}

export const useEditSale = () => useRevision(editSale)

export const useVoidSale = () => useRevision(voidSale)
