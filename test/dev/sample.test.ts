import { icons } from '@iconify-json/fluent-emoji-flat/icons.json'

import { samplePhotos } from '@/dev/sample/menu'
import { seedSample } from '@/dev/sample/seed-sample'
import { getDayReview } from '@/repositories/closing.repository'
import { openDatabase } from '@/repositories/database'
import { listItems } from '@/repositories/item.repository'
import { getOrder } from '@/repositories/order-list.repository'
import { readSale } from '@/repositories/sale.repository'
import { getSettings } from '@/repositories/settings.repository'
import { figuresOf } from '@/rules/closing'
import { isOpen, isOverdue } from '@/rules/order'
import { balanceOf } from '@/rules/order-money'
import { dayKeyOf } from '@/rules/period'
import { isLowStock } from '@/rules/stock'
import { totalsOf } from '@/rules/totals'
import { MemoryDatabases } from '@/test/stand-ins/memory-databases'
import { TestClock } from '@/test/stand-ins/test-clock'
import { dumpTables } from '@/test/support/atomicity'

const clock = new TestClock()

async function openSample(now, databases = new MemoryDatabases()) {
  await seedSample(databases, 'weeks', now)
  return openDatabase({ databases, clock })
}

describe.each([
  ['on the stroke of midnight', '2027-01-04T00:00'],
  ['before opening, as the clocks go forward', '2027-03-14T03:30'],
  ['mid-morning, after the clocks went back', '2027-11-10T10:15'],
  ['late at night', '2027-07-31T23:59'],
])('the sample seeded %s', (_, localTime) => {
  const now = new Date(localTime).getTime()
  const today = dayKeyOf(now)
  let db

  const all = (query) => db.read((sql) => sql.all(query))
  const column = async (query) =>
    (await all(query)).map((row) => Object.values(row)[0])
  const expectNone = async (query) => expect(await all(query)).toEqual([])

  beforeAll(async () => {
    db = await openSample(now)
  })

  test('has a menu with an item in every state', async () => {
    const items = await listItems(db)
    const named = (name) => items.find((item) => item.name === name)

    expect(await getSettings(db)).toMatchObject({ taxRate: 8250 })
    expect(named('Croissant')).toMatchObject({
      priceCents: 300,
      unitCostCents: 80,
    })
    expect(named('Croissant').stockCount).toBeGreaterThan(40)
    expect(named('Latte')).toMatchObject({ priceCents: 450, stockCount: null })
    expect(new Set(items.map((item) => item.name)).size).toBe(items.length)
    expect(items.filter(isLowStock)).toHaveLength(2)
    expect(items.filter((item) => !item.availableToday)).toHaveLength(1)
    expect(items.filter((item) => item.archived)).toHaveLength(1)
  })

  test.each(['sales', 'orders'])('numbers its %s in time order', (table) =>
    expectNone(`
      SELECT number FROM (
        SELECT number, row_number() OVER (ORDER BY createdAt, number) AS place
        FROM ${table})
      WHERE number <> place`),
  )

  test('has sales today, and nothing after now', async () => {
    const { report } = await getDayReview(db, today)
    const latest = await column(`
      SELECT max(createdAt) FROM sales
      UNION SELECT max(paidAt) FROM payments
      UNION SELECT max(movedAt) FROM stockMovements
      UNION SELECT max(revisedAt) FROM saleRevisions
      UNION SELECT max(closedAt) FROM dailySummaries
      UNION SELECT max(coalesce(closedAt, readyAt, confirmedAt, createdAt))
            FROM orders`)

    expect(report.saleCount).toBeGreaterThanOrEqual(15)
    expect(Math.max(...latest)).toBeLessThanOrEqual(now)
  })

  test('sold only in opening hours on earlier days', async () => {
    const hours = (await column('SELECT createdAt FROM sales'))
      .filter((at) => dayKeyOf(at) !== today)
      .map((at) => new Date(at).getHours())

    expect(new Set(hours)).toEqual(
      new Set([7, 8, 9, 10, 11, 12, 13, 14, 15, 16]),
    )
  })

  test('totals each sale as the register does', async () => {
    for (const number of await column('SELECT number FROM sales')) {
      const sale = await db.read((sql) => readSale(sql, number))
      expect(sale).toMatchObject(totalsOf(sale.lines, 8250))
    }
  })

  test('has payments that add up to each sale, deposits included', async () => {
    expect(await column('SELECT DISTINCT method FROM sales')).toHaveLength(4)
    await expectNone(`
      SELECT number FROM sales
      WHERE iif(status = 'voided', 0, totalCents) <>
        (SELECT total(amountCents) FROM payments WHERE saleNumber = number)`)
    await expectNone(`
      SELECT p.id FROM payments p JOIN sales s USING (orderNumber)
      WHERE p.saleNumber IS NOT s.number`)
  })

  test('has a stock history that leads to each count', async () => {
    await expectNone(`
      SELECT name FROM items WHERE stockCount IS NOT
        (SELECT sum(delta) FROM stockMovements WHERE itemId = items.id)`)
    await expectNone(`
      SELECT id FROM (
        SELECT *, sum(delta) OVER history AS running,
               lag(movedAt) OVER history AS previousAt
        FROM stockMovements WINDOW history AS (PARTITION BY itemId ORDER BY id))
      WHERE stockAfter IS NOT running OR running < 0 OR movedAt < previousAt`)
  })

  test('took from stock what each sale lists', () =>
    expectNone(`
      SELECT number FROM sales
      JOIN saleLines l ON l.saleNumber = number JOIN items i ON i.id = l.itemId
      WHERE stockCount IS NOT NULL AND iif(status = 'voided', 0, -qty) <> (
        SELECT total(delta) FILTER (WHERE itemId = i.id)
        FROM stockMovements WHERE saleNumber = number)`))

  test('has closed every day but today, on its own figures', async () => {
    const times = await column('SELECT createdAt FROM sales')
    for (const day of new Set(times.map(dayKeyOf))) {
      const review = await getDayReview(db, day)
      expect(review.summary).toEqual(
        day === today ? null : expect.objectContaining(figuresOf(review)),
      )
    }
  })

  test('has edited and voided sales', async () => {
    const notes = await column('SELECT note FROM sales WHERE editedAt')
    const voided = await all(`SELECT 1 FROM sales WHERE status = 'voided'`)

    expect(notes).toContain('Rang up one too many')
    expect(voided).toHaveLength(2)
  })

  test('has pre-orders in every state', async () => {
    const numbers = await column('SELECT number FROM orders')
    const orders = await Promise.all(numbers.map((n) => getOrder(db, n)))
    const open = orders.filter(isOpen)

    expect(new Set(orders.map((order) => order.status)).size).toBe(5)
    expect(open.filter((order) => isOverdue(order, now))).toHaveLength(1)
    expect(open.map((order) => dayKeyOf(order.pickupAt))).toContain(today)
    expect(Math.min(...open.map((order) => balanceOf(order, 8250)))).toBe(0)
    for (const ending of [
      { status: 'completed', saleStatus: 'completed', depositCents: 3000 },
      { status: 'completed', saleNumber: null },
      { status: 'cancelled', depositCents: 0, keptCents: 0 },
      { status: 'cancelled', depositCents: 2000, keptCents: 2000 },
    ]) {
      expect(orders).toContainEqual(expect.objectContaining(ending))
    }
  })

  test('has waste, and purchases in every category', async () => {
    expect(await all('SELECT id FROM wasteEntries')).not.toEqual([])
    expect(await all('SELECT DISTINCT category FROM purchases')).toHaveLength(3)
  })
})

test('seeding that was cut short can be run again, to the same result', async () => {
  const databases = new MemoryDatabases()
  databases.beforeStatement = (sql) => {
    if (sql.includes('INSERT INTO orders')) throw new Error('Cut short')
  }
  await expect(openSample(clock.now(), databases)).rejects.toThrow('Cut short')
  databases.beforeStatement = () => {}

  const retried = await openSample(clock.now(), databases)
  const undisturbed = await openSample(clock.now())
  expect(await dumpTables(retried)).toEqual(await dumpTables(undisturbed))
})

test('each item has a picture of its own, from an icon that exists', () => {
  const photos = samplePhotos('year')

  expect(new Set(photos.map((photo) => photo.photoName)).size).toBe(200)
  expect(photos.filter((photo) => !icons[photo.icon])).toEqual([])
})
