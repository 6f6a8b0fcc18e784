import { closeDay } from '@/repositories/closing.repository'
import { getOrder } from '@/repositories/order-list.repository'
import { undoDeposit } from '@/repositories/order.repository'
import { lineOfItem } from '@/rules/menu'
import { expectAllOrNothing } from '@/test/support/atomicity'
import { croissant, latte } from '@/test/support/bakery'
import {
  cash,
  customLine,
  down,
  openTill,
  TUESDAY,
} from '@/test/support/ledger-till'

describe('a failure at any statement saves nothing, and a retry works', () => {
  const lines = [customLine('Cake', 8000), lineOfItem(croissant, 2)]
  let till
  const failing = (write) => expectAllOrNothing(till, write)
  const order = () => getOrder(till.db, 1)

  beforeEach(async () => {
    till = await openTill()
    await till.sell([[croissant, 3]])
    await till.bookReady({ lines, ...down(4000) })
  })

  test('editing a sale', async () => {
    const changes = { added: [lineOfItem(latte)], ...cash(1000) }
    const { sale } = await failing(() => till.edit(1, [1], changes))
    expect(sale).toMatchObject({ totalCents: 812, revision: 1 })
    expect(await till.stockOf(croissant)).toBe(9)
  })

  test('voiding a sale', async () => {
    await failing(() => till.voidOut(1))
    expect(await till.stockOf(croissant)).toBe(10)
  })

  test('taking an order with a deposit', async () => {
    expect(await failing(() => till.book(down(1000)))).toBe(2)
    expect((await till.day()).cash.totalCents).toBe(5000)
  })

  test('taking a further deposit', async () => {
    await failing(() => till.payMore(1, 1000))
    expect((await order()).depositCents).toBe(5000)
  })

  test('undoing a mistyped deposit a day later, once', async () => {
    await till.payMore(1, 1000)
    const seen = await order()
    till.clock.advance(24 * 60 * 60_000)
    await failing(() => undoDeposit(till.db, seen))
    await expect(undoDeposit(till.db, seen)).rejects.toThrow('has changed')
    expect((await till.day('2027-01-05')).cash.depositsCents).toBe(4000)
    expect((await till.day()).cash.totalCents).toBe(0)
  })

  test('an order edit that gives money back', async () => {
    await failing(() => till.rebook(1, { lines: [lineOfItem(croissant)] }))
    expect((await order()).depositCents).toBe(325)
  })

  test('cancelling an order', async () => {
    await failing(() => till.cancel(1))
    expect(await order()).toMatchObject({
      status: 'cancelled',
      depositCents: 0,
    })
  })

  test('a pickup', async () => {
    await failing(() => till.pickUp(1))
    expect(await order()).toMatchObject({ status: 'completed', saleNumber: 2 })
    expect(await till.stockOf(croissant)).toBe(5)
  })

  test('voiding an order’s sale', async () => {
    await till.pickUp(1)
    await failing(() => till.voidOut(2, { keepDeposit: true }))
    expect(await order()).toMatchObject({
      saleStatus: 'voided',
      keptCents: 4000,
    })
  })

  test('logging waste', async () => {
    await failing(() => till.waste(croissant, 2))
    expect(await till.stockOf(croissant)).toBe(5)
  })

  test('closing a day, and closing it again', async () => {
    await failing(() => closeDay(till.db, TUESDAY))
    await till.sell([[latte, 1]])
    await failing(() => closeDay(till.db, TUESDAY))
    expect((await till.day()).summary.saleCount).toBe(2)
  })
})
