import type { Database, Transaction } from '@/repositories/database'
import { readOrder } from '@/repositories/order-list.repository'
import {
  insertPayments,
  returnDeposit,
} from '@/repositories/payment.repository'
import { currentTaxRate } from '@/repositories/settings.repository'
import { checkOpen } from '@/rules/order'
import { balanceOf, overpaidByEdit } from '@/rules/order-money'
import { depositToUndo } from '@/rules/payments'
import { Refusal } from '@/rules/refusal'
import { checkedTotals } from '@/rules/totals'
import type { Line } from '@/types/line.type'
import type { Deposit, Order, OrderDetails } from '@/types/order.type'
import { searchKey } from '@/utils/text'

const columnsOf = ({ customerName, phone, pickupAt, notes }: OrderDetails) => ({
  customerName,
  customerKey: searchKey(customerName),
  phone,
  pickupAt,
  notes,
})

/** Replaces an order's lines, and gives its totals at today's tax rate. */
async function writeLines(tx: Transaction, orderNumber: number, lines: Line[]) {
  const totals = checkedTotals(lines, await currentTaxRate(tx))
  await tx.run('DELETE FROM orderLines WHERE orderNumber = ?', orderNumber)
  await tx.insert(
    'orderLines',
    ...lines.map(({ itemId, name, unitPriceCents, taxable, qty }, index) => ({
      orderNumber,
      position: index + 1,
      itemId,
      name,
      unitPriceCents,
      taxable,
      qty,
    })),
  )
  return totals
}

async function takeDeposit(
  tx: Transaction,
  orderNumber: number,
  { method, amountCents }: Deposit,
  balanceCents: number,
) {
  if (amountCents > balanceCents) throw new Refusal('depositTooLarge')
  await insertPayments(
    tx,
    [{ kind: 'deposit', method, amountCents, orderNumber }],
    { paidAt: tx.now, saleNumber: null },
  )
}

/** Gives the order's number. Saving the same id again changes nothing. */
export const createOrder = (
  db: Database,
  order: OrderDetails & { id: string; deposit: Deposit | null },
) =>
  db.write(async (tx) => {
    const byId = ['SELECT number FROM orders WHERE id = ?', order.id] as const
    const saved = await tx.first<Pick<Order, 'number'>>(...byId)
    if (saved) return saved.number

    await tx.insert('orders', {
      id: order.id,
      status: 'pending',
      createdAt: tx.now,
      ...columnsOf(order),
    })
    const { number } = await tx.one<Pick<Order, 'number'>>(...byId)
    const { totalCents } = await writeLines(tx, number, order.lines)
    if (order.deposit) await takeDeposit(tx, number, order.deposit, totalCents)
    return number
  })

/** Whatever was paid above the new total is given back. */
export const editOrder = (
  db: Database,
  edit: OrderDetails & Pick<Order, 'number'>,
) =>
  db.write(async (tx) => {
    const order = await readOrder(tx, edit.number)
    checkOpen(order)
    await tx.update('orders', { number: order.number }, columnsOf(edit))
    const totals = await writeLines(tx, order.number, edit.lines)
    await returnDeposit(tx, order.payments, overpaidByEdit(order, totals))
  })

/** An order as staff last saw it, so that a repeated request is refused. */
type SeenOrder = Pick<Order, 'number' | 'depositCents'>

async function readUnchanged(tx: Transaction, seen: SeenOrder) {
  const order = await readOrder(tx, seen.number)
  checkOpen(order)
  if (order.depositCents !== seen.depositCents)
    throw new Refusal('orderChanged')
  return order
}

export const addDeposit = (db: Database, payment: Deposit & SeenOrder) =>
  db.write(async (tx) => {
    const order = await readUnchanged(tx, payment)
    const balanceCents = balanceOf(order, await currentTaxRate(tx))
    await takeDeposit(tx, order.number, payment, balanceCents)
  })

/** Strikes out a mistyped deposit, on the day that it was entered. */
export const undoDeposit = (db: Database, seen: SeenOrder) =>
  db.write(async (tx) => {
    const last = depositToUndo((await readUnchanged(tx, seen)).payments)
    if (!last) return
    const { method, amountCents, orderNumber, paidAt } = last
    await insertPayments(
      tx,
      [{ kind: 'correction', method, amountCents: -amountCents, orderNumber }],
      { paidAt, saleNumber: null },
    )
  })
