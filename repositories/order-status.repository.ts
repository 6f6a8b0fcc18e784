import type { Database, Transaction } from '@/repositories/database'
import { readOrder } from '@/repositories/order-list.repository'
import { returnDeposit } from '@/repositories/payment.repository'
import { findSaleNumber, insertSale } from '@/repositories/sale.repository'
import { currentTaxRate } from '@/repositories/settings.repository'
import { checkMove } from '@/rules/order'
import type { Order, OrderStatus } from '@/types/order.type'
import type { SaleDraft } from '@/types/sale.type'

async function move(tx: Transaction, order: Order, status: OrderStatus) {
  checkMove(order, status)
  const closed = { closedAt: tx.now, closedTaxRate: await currentTaxRate(tx) }
  const stamps: Partial<Record<OrderStatus, object>> = {
    confirmed: { confirmedAt: tx.now },
    ready: { readyAt: tx.now },
    completed: closed,
    cancelled: closed,
  }
  const { number } = order
  await tx.update('orders', { number }, { status, ...stamps[status] })
}

export async function markDepositKept(
  tx: Transaction,
  number: number,
  keptCents: number,
) {
  if (keptCents === 0) return
  await tx.update('orders', { number }, { keptCents, keptAt: tx.now })
}

/** Names the step to reach, so that a repeat cannot take a second one. */
export const advanceOrder = (
  db: Database,
  { number, to }: { number: number; to: 'confirmed' | 'ready' },
) => db.write(async (tx) => move(tx, await readOrder(tx, number), to))

interface Closing {
  number: number
  to: 'cancelled' | 'completed'
  keepDeposit: boolean
}

/** Ends an order with no sale, which moves no stock. */
export const closeOrder = (db: Database, closing: Closing) =>
  db.write(async (tx) => {
    const order = await readOrder(tx, closing.number)
    await move(tx, order, closing.to)
    await (closing.keepDeposit
      ? markDepositKept(tx, order.number, order.depositCents)
      : returnDeposit(tx, order.payments, order.depositCents))
  })

/** The sale, its stock and Completed, together. */
export const pickUpOrder = (
  db: Database,
  { number, ...draft }: Omit<SaleDraft, 'lines'> & Pick<Order, 'number'>,
) =>
  db.write(async (tx) => {
    const order = await readOrder(tx, number)
    const isRepeat = (await findSaleNumber(tx, draft.id)) !== null
    if (!isRepeat) await move(tx, order, 'completed')
    return insertSale(tx, { ...draft, lines: order.lines }, number)
  })
