import { updateItem } from '@/repositories/item.repository'
import { getReport } from '@/repositories/report.repository'
import { recordSale } from '@/repositories/sale.repository'
import { periodOf, spanOfDays } from '@/rules/period'
import { aSale, croissant, latte } from '@/test/support/bakery'
import { cash, customLine, down, openTill } from '@/test/support/ledger-till'

let till
beforeEach(async () => {
  till = await openTill()
})

const today = async () => (await till.day()).report
const salesIn = async (period) => (await getReport(till.db, period)).saleCount

function sellAt(localTime) {
  till.clock.set(localTime)
  return till.sell([[croissant, 1]])
}

test('an evening sale counts on its local day and in its local month', async () => {
  await sellAt('2027-01-31T18:30')
  expect(await salesIn(periodOf('day', '2027-01-31'))).toBe(1)
  expect(await salesIn(periodOf('month', '2027-01-01'))).toBe(1)
  expect(await salesIn(periodOf('month', '2027-02-01'))).toBe(0)
})

test.each([
  [25, '2027-11-07', '2027-11-08'],
  [23, '2027-03-14', '2027-03-15'],
])('a day of %i hours ends at midnight', async (hours, day, next) => {
  await sellAt(`${day}T23:30`)
  await sellAt(`${next}T00:30`)
  const { saleCount, chart } = (await till.day(day)).report

  expect(saleCount).toBe(1)
  expect(chart.bars).toHaveLength(hours)
  expect(chart.bars.at(-1).revenueCents).toBe(325)
})

test('a week ends with Sunday, and a range takes in all of its last day', async () => {
  await sellAt('2027-01-03T23:59')
  expect(await salesIn(periodOf('week', '2026-12-28'))).toBe(1)
  expect(await salesIn(periodOf('week', '2027-01-04'))).toBe(0)
  expect(await salesIn(spanOfDays('2027-01-03', '2027-01-03'))).toBe(1)
})

test.each(['2027-01-20', '2027-06-20', '2031-06-20'])(
  'a range up to %s counts what is inside it, to the minute',
  async (last) => {
    await sellAt('2027-01-14T23:59')
    await sellAt('2027-01-15T00:00')
    await sellAt(`${last}T23:59`)
    await sellAt(`${last}T24:00`)
    expect(await salesIn(spanOfDays('2027-01-15', last))).toBe(2)
  },
)

test('tax collected is the sum of each sale’s tax', async () => {
  for (let sold = 0; sold < 400; sold++) await till.sell([[croissant, 1]])
  expect(await today()).toMatchObject({
    revenueCents: 130_000,
    taxCents: 10_000,
  })
})

test('the breakdown is that of completed sales, and adds up to revenue', async () => {
  await till.sell([[croissant, 1]], cash(2000))
  await till.sell([[latte, 1]], { method: 'tap_to_pay' })
  await till.sell([[latte, 2]])
  await till.voidOut(3)
  await till.book(down(4000))

  expect(await today()).toMatchObject({
    revenueCents: 812,
    byMethod: { cash: 325, card: 0, tap_to_pay: 487, other: 0 },
  })
})

test('the average sale is 0 with no sales, and rounds half up', async () => {
  expect((await today()).averageSaleCents).toBe(0)
  await till.sell([[croissant, 1]])
  await till.sell([[croissant, 2]])
  expect((await today()).averageSaleCents).toBe(488)
})

test('top items group by item across a rename, and rank by quantity', async () => {
  const renamed = { id: croissant.id, name: 'Plain croissant', priceCents: 100 }
  await till.sell([[latte, 2]])
  await till.sell([[croissant, 2]])
  await updateItem(till.db, renamed)
  await till.sell([[{ ...croissant, ...renamed }, 1]])

  expect((await today()).topItems).toMatchObject([
    { name: 'Plain croissant', qty: 3, salesCents: 700 },
    { name: 'Latte', qty: 2, salesCents: 900 },
  ])
})

test('custom lines group by name, and a tie ranks by name', async () => {
  const lines = [
    customLine('Tart', 900),
    customLine('Tart', 700),
    customLine('Bun', 100, 2),
  ]
  await recordSale(till.db, aSale(lines))

  expect((await today()).topItems).toMatchObject([
    { name: 'Bun', qty: 2, salesCents: 200 },
    { name: 'Tart', qty: 2, salesCents: 1600 },
  ])
})

test('items sold counts those below the top ten too', async () => {
  const lines = [...'ABCDEFGHIJKL'].map((name) => customLine(name, 100))
  await recordSale(till.db, aSale(lines))
  const { topItems, itemsSold } = await today()
  expect([topItems.length, itemsSold]).toEqual([10, 12])
})

test('a sale does not wait for a year’s report, whose months add up', async () => {
  const { db, clock, sell } = till
  await sell([[latte, 1]])
  clock.set('2027-11-20T10:00')

  const year = getReport(db, spanOfDays('2027-01-01', '2027-12-31'))
  await sell([[latte, 2]])
  expect(await year).toMatchObject({
    revenueCents: 1461,
    byMethod: { card: 1461 },
    topItems: [{ name: 'Latte', qty: 3 }],
  })
})
