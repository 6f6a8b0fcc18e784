import { updateItem } from '@/repositories/item.repository'
import { recordSale } from '@/repositories/sale.repository'
import { lineOfItem } from '@/rules/menu'
import { changeOf } from '@/rules/payments'
import { dumpTables, expectAllOrNothing } from '@/test/support/atomicity'
import { aSale, croissant, latte, openBakery } from '@/test/support/bakery'

const breakfast = [
  [croissant, 1],
  [latte, 1],
]
const cash = (cashCents) => ({ method: 'cash', cashCents })

test('a cash sale puts its total in the drawer, not what was handed over', async () => {
  const { day, sell } = await openBakery()
  const { sale } = await sell(breakfast, cash(1000))

  expect(sale).toMatchObject({ number: 1, taxCents: 62, totalCents: 812 })
  expect(sale.lines[0]).toMatchObject({ name: 'Croissant', unitCostCents: 80 })
  expect(changeOf(sale)).toBe(188)
  expect((await day()).cash.totalCents).toBe(812)
})

test('exact cash is taken, and a cent short is refused', async () => {
  const { sell } = await openBakery()
  await expect(sell(breakfast, cash(811))).rejects.toThrow('less than')
  expect(changeOf((await sell(breakfast, cash(812))).sale)).toBe(0)
})

test('a $0 sale is saved, and moves no money', async () => {
  const { db, sell } = await openBakery()
  await sell([[{ ...latte, priceCents: 0 }, 1]], cash(0))
  expect(await dumpTables(db)).toMatchObject({
    sales: [{ totalCents: 0 }],
    payments: [],
  })
})

test('saving the same sale five times at once makes one sale', async () => {
  const { db, stockOf } = await openBakery()
  const draft = aSale([lineOfItem(croissant)])
  const saves = Array.from({ length: 5 }, () => recordSale(db, draft))

  const numbers = (await Promise.all(saves)).map(({ sale }) => sale.number)
  expect(numbers).toEqual([1, 1, 1, 1, 1])
  expect(await stockOf(croissant)).toBe(9)
})

test('a failure at any statement saves nothing and skips no number', async () => {
  const bakery = await openBakery()
  const { sale } = await expectAllOrNothing(bakery, () =>
    bakery.sell(breakfast),
  )
  expect(sale.number).toBe(1)
  expect(await bakery.stockOf(croissant)).toBe(9)
})

test('a write that starts while a sale is failing is kept', async () => {
  const { db, databases, sell, stockOf } = await openBakery()
  let recount
  databases.beforeStatement = (sql) => {
    if (!sql.includes('INTO payments')) return
    recount = updateItem(db, { id: latte.id, stockCount: 5 })
    throw new Error('disk full')
  }

  await expect(sell(breakfast)).rejects.toThrow('disk full')
  await recount
  expect((await dumpTables(db)).sales).toEqual([])
  expect([await stockOf(croissant), await stockOf(latte)]).toEqual([10, 5])
})

test('low stock is told once, and negative stock when it happens', async () => {
  const { sell } = await openBakery({
    items: [{ ...croissant, stockCount: 3 }],
  })
  const alertsOn = async (qty) => (await sell([[croissant, qty]])).stockAlerts

  expect(await alertsOn(1)).toMatchObject([{ level: 'low', stockCount: 2 }])
  expect(await alertsOn(1)).toEqual([])
  expect(await alertsOn(2)).toMatchObject([
    { level: 'negative', stockCount: -1 },
  ])
})

test('an item on two lines at two prices moves its stock once', async () => {
  const { db, sell } = await openBakery()
  const dayOld = { ...croissant, priceCents: 150 }
  const { sale } = await sell([
    [croissant, 1],
    [dayOld, 2],
  ])

  expect(sale.subtotalCents).toBe(600)
  expect((await dumpTables(db)).stockMovements).toMatchObject([
    { reason: 'count', delta: 10 },
    { reason: 'sale', delta: -3, saleNumber: 1 },
  ])
})
