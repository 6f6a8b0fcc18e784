import fc from 'fast-check'

import { updateItem } from '@/repositories/item.repository'
import { getOrder } from '@/repositories/order-list.repository'
import { advanceOrder } from '@/repositories/order-status.repository'
import { undoDeposit } from '@/repositories/order.repository'
import { recordSale } from '@/repositories/sale.repository'
import { updateSettings } from '@/repositories/settings.repository'
import { deleteWaste } from '@/repositories/waste.repository'
import { anItem, aSale, croissant, latte } from '@/test/support/bakery'
import { down } from '@/test/support/ledger-till'

const loaf = anItem({ name: 'Loaf', priceCents: 900, stockCount: 4 })
export const MENU = [croissant, latte, loaf]

const item = fc.constantFrom(...MENU)
const qty = fc.integer({ min: 1, max: 5 })
const line = fc.record({
  itemId: fc.constantFrom(...MENU.map(({ id }) => id), null),
  name: fc.constant('Special'),
  unitPriceCents: fc.constantFrom(0, 100, 200, 450, 1999),
  taxable: fc.boolean(),
  qty,
})
const lines = fc.array(line, { minLength: 1, maxLength: 3 })
const method = fc.constantFrom('cash', 'cash', 'card', 'tap_to_pay', 'other')
const tender = { method, cashCents: fc.constant(1_000_000) }
const choices = { writeBack: fc.boolean(), moneyMovesNow: fc.boolean() }
const keepDeposit = fc.boolean()
const share = fc.constantFrom(0, 0.3, 0.5, 1)

const standing = ({ sales }) => sales.filter((sale) => !sale.voided)
const ordersThatAre =
  (...statuses) =>
  ({ orders }) =>
    orders.filter((order) => statuses.includes(order.status))
const open = ordersThatAre('pending', 'confirmed', 'ready')
const owing = (ledger) =>
  open(ledger).filter((order) => ledger.balanceOf(order) > 0)

async function setStock({ ledger, till }, { id }, stockCount) {
  ledger.stock.set(id, stockCount)
  await updateItem(till.db, { id, stockCount })
}

const voidOf = (isWanted) => ({
  among: (ledger) => standing(ledger).filter(isWanted),
  input: { ...choices, keepDeposit },
  async run({ ledger, till }, input, sale) {
    ledger.voidOut(sale, input)
    await till.voidOut(sale.number, input)
  },
})

/**
 * Each step is done to the ledger and to the app. `among` lists what it can be
 * done to, and `weight` makes it more frequent.
 */
export const STEPS = {
  sale: {
    weight: 2,
    input: { lines, ...tender },
    async run({ ledger, till }, { lines, ...paid }) {
      ledger.sell(lines, paid.method)
      await recordSale(till.db, aSale(lines, { ...paid, taxRate: ledger.rate }))
    },
  },
  edit: {
    weight: 4,
    among: standing,
    input: {
      counts: fc.array(fc.nat(5), { minLength: 3, maxLength: 3 }),
      added: fc.array(line, { maxLength: 1 }),
      ...tender,
      ...choices,
    },
    async run({ ledger, till }, { counts, ...input }, sale) {
      const quantities = sale.lines.map((_, at) => counts[at] ?? 0)
      if (!quantities.some(Boolean) && !input.added[0]) quantities[0] = 1
      const kept = sale.lines
        .map((sold, at) => ({ ...sold, qty: quantities[at] }))
        .filter((sold) => sold.qty > 0)
      ledger.edit(sale, [...kept, ...input.added], input)
      await till.edit(sale.number, quantities, input)
    },
  },
  void: voidOf((sale) => !sale.order.number),
  voidOfPickup: voidOf((sale) => sale.order.number),
  recount: {
    among: ({ stock }) => MENU.filter(({ id }) => stock.get(id) !== null),
    input: { count: fc.nat(30) },
    run: (books, { count }, item) => setStock(books, item, count),
  },
  trackingChange: {
    input: { item, count: fc.nat(30) },
    run(books, { item, count }) {
      const isTracked = books.ledger.stock.get(item.id) !== null
      return setStock(books, item, isTracked ? null : count)
    },
  },
  rateChange: {
    input: { taxRate: fc.constantFrom(0, 4225, 7250, 8200, 8625, 20_000) },
    async run({ ledger, till }, { taxRate }) {
      ledger.rate = taxRate
      await updateSettings(till.db, { taxRate })
    },
  },
  nextDay: {
    run({ ledger, till }) {
      ledger.nextDay()
      till.goTo(ledger.today)
    },
  },
  waste: {
    input: { item, qty },
    async run({ ledger, till }, { item, qty }) {
      ledger.waste.push({
        id: await till.waste(item, qty, ledger.today),
        day: ledger.today,
        itemId: item.id,
        cents: qty * item.unitCostCents,
        taken: ledger.take(item.id, qty),
      })
    },
  },
  wasteDeletion: {
    among: ({ waste }) => waste,
    async run({ ledger, till }, _, entry) {
      ledger.take(entry.itemId, -entry.taken)
      ledger.waste = ledger.waste.filter((other) => other !== entry)
      await deleteWaste(till.db, entry.id)
    },
  },
  order: {
    weight: 3,
    input: { lines, share, method },
    async run({ ledger, till }, { lines, share, method }) {
      const order = ledger.book(lines)
      const cents = Math.floor(ledger.balanceOf(order) * share)
      ledger.deposit(order, cents, method)
      await till.book({ lines, ...down(cents, method) })
    },
  },
  deposit: {
    weight: 2,
    among: owing,
    input: { share: share.filter(Boolean), method },
    async run({ ledger, till }, { share, method }, order) {
      const cents = Math.ceil(ledger.balanceOf(order) * share)
      ledger.deposit(order, cents, method)
      await till.payMore(order.number, cents, method)
    },
  },
  depositUndone: {
    among: owing,
    input: { method },
    async run({ ledger, till }, { method }, order) {
      await till.payMore(order.number, ledger.balanceOf(order), method)
      await undoDeposit(till.db, await getOrder(till.db, order.number))
    },
  },
  orderEdit: {
    among: open,
    input: { lines },
    async run({ ledger, till }, { lines }, order) {
      ledger.rebook(order, lines)
      await till.rebook(order.number, { lines })
    },
  },
  statusStep: {
    weight: 6,
    among: ordersThatAre('pending', 'confirmed'),
    async run({ till }, _, order) {
      order.status = order.status === 'pending' ? 'confirmed' : 'ready'
      await advanceOrder(till.db, { number: order.number, to: order.status })
    },
  },
  cancellation: {
    among: open,
    input: { keepDeposit },
    async run({ ledger, till }, input, order) {
      ledger.close(order, 'cancelled', input)
      await till.cancel(order.number, input)
    },
  },
  completionWithoutSale: {
    among: ordersThatAre('ready'),
    input: { keepDeposit },
    async run({ ledger, till }, input, order) {
      ledger.close(order, 'completed', input)
      await till.completeWithoutSale(order.number, input)
    },
  },
  pickup: {
    weight: 3,
    among: ordersThatAre('ready'),
    input: tender,
    async run({ ledger, till }, input, order) {
      ledger.pickUp(order, input.method)
      await till.pickUp(order.number, input)
    },
  },
}

export const anyStep = fc.oneof(
  ...Object.entries(STEPS).map(([kind, { weight = 1, input = {} }]) => ({
    weight,
    arbitrary: fc.record({
      kind: fc.constant(kind),
      input: fc.record(input),
      pick: fc.nat(99),
    }),
  })),
)

/** False when there was nothing to do the step to. */
export async function takeStep(books, { kind, input, pick }) {
  const { among = () => [null], run } = STEPS[kind]
  const targets = among(books.ledger)
  if (targets.length === 0) return false
  await run(books, input, targets[pick % targets.length])
  return true
}
