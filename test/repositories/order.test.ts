import { listUnpaidCarts, saveCarts } from '@/repositories/cart.repository'
import { updateItem } from '@/repositories/item.repository'
import { getOrder } from '@/repositories/order-list.repository'
import { addDeposit } from '@/repositories/order.repository'
import { updateSettings } from '@/repositories/settings.repository'
import { lineOfItem } from '@/rules/menu'
import { balanceOf } from '@/rules/order-money'
import { changeOf } from '@/rules/payments'
import { croissant, TAX_RATE } from '@/test/support/bakery'
import {
  card,
  cash,
  customLine,
  down,
  expectRefusal,
  MONDAY,
  openTill,
  TUESDAY,
  WEDNESDAY,
} from '@/test/support/ledger-till'

let till
beforeEach(async () => {
  till = await openTill()
  till.goTo(MONDAY)
})

const order = () => getOrder(till.db, 1)

describe('deposits', () => {
  test('a deposit is a dated payment, and is not revenue', async () => {
    await till.book(down(4000))

    expect((await order()).payments).toMatchObject([
      { kind: 'deposit', method: 'cash', paidAt: till.clock.now() },
    ])
    expect(balanceOf(await order(), TAX_RATE)).toBe(4660)
    expect(await till.day()).toMatchObject({
      report: { revenueCents: 0 },
      cash: { depositsCents: 4000, totalCents: 4000 },
    })
  })

  test('they cannot add up to more than the total with tax', async () => {
    await expectRefusal(till.book(down(8661)), 'depositTooLarge')
    await till.book(down(4000))
    await expectRefusal(till.payMore(1, 4661), 'depositTooLarge')
    await till.payMore(1, 4660)
    expect((await order()).depositCents).toBe(8660)
  })

  test('an order saved twice takes its deposit once', async () => {
    const save = () => till.book({ id: 'same', ...down(4000) })
    expect(await Promise.all([save(), save()])).toEqual([1, 1])
    expect((await order()).depositCents).toBe(4000)
  })

  test('a further payment sent twice is taken once', async () => {
    await till.book()
    const payment = { number: 1, depositCents: 0, ...down(1000).deposit }
    await addDeposit(till.db, payment)
    await expectRefusal(addDeposit(till.db, payment), 'orderChanged')
    expect((await order()).depositCents).toBe(1000)
  })

  test('an edit below what was prepaid gives the rest back', async () => {
    await till.book({ lines: [customLine('Pie', 2800, 2)], ...down(6062) })
    await till.rebook(1, { lines: [customLine('Pie', 2800)] })

    expect(await order()).toMatchObject({
      depositCents: 3031,
      payments: [{ amountCents: 6062 }, { kind: 'refund', amountCents: -3031 }],
    })
  })
})

describe('pickup', () => {
  test('the sale carries the whole total, split by how it was paid', async () => {
    await till.bookReady(down(4000))
    till.goTo(WEDNESDAY)
    const { sale } = await till.pickUp(1, card)

    expect(sale).toMatchObject({ totalCents: 8660, orderNumber: 1 })
    expect(await order()).toMatchObject({ status: 'completed', saleNumber: 1 })
    expect(await till.day(MONDAY)).toMatchObject({
      report: { revenueCents: 0 },
      cash: { totalCents: 4000 },
    })
    expect(await till.day(WEDNESDAY)).toMatchObject({
      report: { revenueCents: 8660, byMethod: { cash: 4000, card: 4660 } },
      cash: { totalCents: 0 },
    })
  })

  test('cash tendered is the deposit and what was handed over', async () => {
    await till.bookReady(down(4000))
    till.goTo(WEDNESDAY)
    const { sale } = await till.pickUp(1, cash(5000))

    expect([sale.tenderedCents, changeOf(sale)]).toEqual([9000, 340])
    expect((await till.day()).cash.totalCents).toBe(4660)
  })

  test('prices hold as booked, and tax is at the rate of the sale', async () => {
    await till.bookReady({ lines: [lineOfItem(croissant, 2)] })
    await updateItem(till.db, { id: croissant.id, priceCents: 400 })
    await updateSettings(till.db, { taxRate: 9000 })

    const { sale } = await till.pickUp(1)
    expect(sale).toMatchObject({ subtotalCents: 600, taxCents: 54 })
  })

  test('stock moves once, at the sale, and never for a custom line', async () => {
    const lines = [lineOfItem(croissant, 2), customLine('Croissant', 300, 5)]
    await till.bookReady({ lines })
    expect(await till.stockOf(croissant)).toBe(10)

    const complete = () => till.pickUp(1, { ...card, id: 'same' })
    await Promise.all([complete(), complete()])
    await expectRefusal(till.pickUp(1), 'orderClosed')
    expect(await till.stockOf(croissant)).toBe(8)
  })

  test('a prepaid sale takes the last deposit’s method', async () => {
    await till.bookReady(down(4000))
    await till.payMore(1, 4660, 'tap_to_pay')
    const { sale } = await till.pickUp(1, cash(null))
    expect(sale).toMatchObject({ method: 'tap_to_pay', tenderedCents: null })
  })

  test.each([
    ['collects', 9000, { cash: 8660, card: 60 }],
    ['returns', 7000, { cash: 8560, card: 0 }],
  ])(
    'it %s the difference that a new rate makes',
    async (_, taxRate, byMethod) => {
      await till.bookReady(down(8660))
      await updateSettings(till.db, { taxRate })
      await till.pickUp(1, card)
      expect((await till.day()).report).toMatchObject({ byMethod })
    },
  )

  test('one that falls through leaves the order Ready and the cart as it was', async () => {
    const lines = [{ key: croissant.id, ...lineOfItem(croissant) }]
    const carts = [{ id: 'walk-in', lines, notices: [], heldAt: null }]
    await saveCarts(till.db, carts)
    await till.bookReady(down(4000))

    await expectRefusal(till.pickUp(1, cash(4659)), 'cashShort')
    expect((await order()).status).toBe('ready')
    expect(await listUnpaidCarts(till.db)).toEqual(carts)
  })
})

describe.each([
  ['cancelled', (choice) => till.cancel(1, choice)],
  ['completed without a sale', (choice) => till.completeWithoutSale(1, choice)],
  [
    'sold and voided',
    (choice) => till.pickUp(1).then(() => till.voidOut(1, choice)),
  ],
])('an order that is %s', (_, end) => {
  beforeEach(async () => {
    await till.bookReady(down(4000))
    till.goTo(TUESDAY)
  })

  test('returns its deposit out of that day’s drawer', async () => {
    await end({ keepDeposit: false })
    expect((await till.day(MONDAY)).cash.totalCents).toBe(4000)
    expect(await till.day()).toMatchObject({
      report: { revenueCents: 0, keptDepositsCents: 0 },
      cash: { givenBackCents: -4000, totalCents: -4000 },
    })
  })

  test('or keeps it, outside revenue', async () => {
    await end({ keepDeposit: true })
    expect(await till.day()).toMatchObject({
      report: { revenueCents: 0, keptDepositsCents: 4000 },
      cash: { totalCents: 0 },
    })
  })
})

test('completing without a sale moves no stock, and shows at closing', async () => {
  await till.bookReady({ lines: [lineOfItem(croissant, 2)] })
  await till.completeWithoutSale(1)
  await till.pickUp(await till.bookReady())

  expect(await till.stockOf(croissant)).toBe(10)
  expect((await till.day()).ordersWithoutSale).toMatchObject([{ number: 1 }])
})

test('an order whose sale is voided stays Completed, and says so', async () => {
  await till.pickUp(await till.bookReady())
  await till.voidOut(1)
  expect(await order()).toMatchObject({
    status: 'completed',
    saleStatus: 'voided',
  })
})
