import { randomUUID } from 'node:crypto'

import { getOrder } from '@/repositories/order-list.repository'
import {
  advanceOrder,
  closeOrder,
  pickUpOrder,
} from '@/repositories/order-status.repository'
import {
  addDeposit,
  createOrder,
  editOrder,
} from '@/repositories/order.repository'
import {
  editSale,
  getSaleRecord,
  voidSale,
} from '@/repositories/revision.repository'
import { getSettings } from '@/repositories/settings.repository'
import { logWaste } from '@/repositories/waste.repository'
import { openBakery } from '@/test/support/bakery'

export const MONDAY = '2027-01-04'
/** The day on which the test clock starts. */
export const TUESDAY = '2027-01-05'
export const WEDNESDAY = '2027-01-06'
export const FRIDAY = '2027-01-08'

export const card = { method: 'card', cashCents: null }
export const cash = (cashCents) => ({ method: 'cash', cashCents })
export const down = (amountCents, method = 'cash') => ({
  deposit: amountCents ? { amountCents, method } : null,
})

export const customLine = (name, unitPriceCents, qty = 1) => ({
  itemId: null,
  name,
  unitPriceCents,
  taxable: true,
  qty,
})

export const expectRefusal = (write, reason) =>
  expect(write).rejects.toMatchObject({ reason })

const USUAL_CHOICES = { writeBack: true, moneyMovesNow: true }

const saleActions = (db) => ({
  /** `edit(1, [2, 0], { added: [line] })` sets the quantities in line order. */
  async edit(number, quantities, { added = [], ...overrides } = {}) {
    const { sale } = await getSaleRecord(db, number)
    const { revision, method, note } = sale
    const lines = [
      ...sale.lines.map((line, at) => ({ ...line, qty: quantities[at] })),
      ...added.map((line) => ({ ...line, position: null })),
    ]
    const edit = { number, revision, method, note, lines, cashCents: null }
    return editSale(db, { ...edit, ...USUAL_CHOICES, ...overrides })
  },

  async voidOut(number, overrides = {}) {
    const { revision } = (await getSaleRecord(db, number)).sale
    const request = { number, revision, keepDeposit: false, reason: '' }
    return voidSale(db, { ...request, ...USUAL_CHOICES, ...overrides })
  },
})

function orderActions(db) {
  /** An $80.00 cake for Wednesday, with nothing down. */
  const book = (overrides = {}) =>
    createOrder(db, {
      id: randomUUID(),
      customerName: 'Maya Ortiz',
      phone: null,
      pickupAt: new Date(`${WEDNESDAY}T10:00`).getTime(),
      notes: '',
      lines: [customLine('Cake', 8000)],
      ...down(0),
      ...overrides,
    })

  return {
    book,
    async bookReady(overrides = {}) {
      const number = await book(overrides)
      await advanceOrder(db, { number, to: 'confirmed' })
      await advanceOrder(db, { number, to: 'ready' })
      return number
    },
    async rebook(number, changes) {
      return editOrder(db, { ...(await getOrder(db, number)), ...changes })
    },
    async payMore(number, amountCents, method = 'cash') {
      const { depositCents } = await getOrder(db, number)
      return addDeposit(db, { number, depositCents, amountCents, method })
    },
    async pickUp(number, tender = card) {
      const { taxRate } = await getSettings(db)
      const draft = { id: randomUUID(), taxRate, receiptPhone: null }
      return pickUpOrder(db, { number, ...draft, ...tender })
    },
    cancel: (number, { keepDeposit = false } = {}) =>
      closeOrder(db, { number, to: 'cancelled', keepDeposit }),
    completeWithoutSale: (number, { keepDeposit = false } = {}) =>
      closeOrder(db, { number, to: 'completed', keepDeposit }),
  }
}

/** A bakery, with short forms of what is done to sales, orders and waste. */
export async function openTill(options = {}) {
  const bakery = await openBakery(options)
  return {
    ...bakery,
    ...saleActions(bakery.db),
    ...orderActions(bakery.db),
    goTo: (day) => bakery.clock.set(`${day}T09:00`),
    async waste(item, qty, day = TUESDAY) {
      const id = randomUUID()
      await logWaste(bakery.db, { id, day, itemId: item.id, qty })
      return id
    },
  }
}
