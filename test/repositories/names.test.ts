import { listItems } from '@/repositories/item.repository'
import { listOpenOrders } from '@/repositories/order-list.repository'
import { recordSale } from '@/repositories/sale.repository'
import { periodOf } from '@/rules/period'
import { anItem, aSale } from '@/test/support/bakery'
import { customLine, openTill, TUESDAY } from '@/test/support/ledger-till'

const alphabetical = ['apple tart', 'Éclair', 'Scone']
const namesOf = (rows) => rows.map(({ name }) => name)

async function topItemsAfterSelling(names) {
  const { db, day } = await openTill()
  await recordSale(db, aSale(names.map((name) => customLine(name, 100))))
  return (await day()).report.topItems
}

test('the menu is sorted without regard to case or accents', async () => {
  const items = alphabetical.map((name) => anItem({ name, priceCents: 100 }))
  const { db } = await openTill({ items })
  expect(namesOf(await listItems(db))).toEqual(alphabetical)
})

test('custom lines group whatever the case of an accented letter', async () => {
  expect(await topItemsAfterSelling(['Éclair', 'éclair'])).toMatchObject([
    { qty: 2 },
  ])
})

test('an order number is not mistaken for a country and area code', async () => {
  const { db, book } = await openTill()
  await book({ phone: '+13125550188' })
  expect(await listOpenOrders(db, periodOf('month', TUESDAY), '131')).toEqual(
    [],
  )
})
