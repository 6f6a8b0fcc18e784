import { listItems, updateItem } from '@/repositories/item.repository'
import { PAGE_SIZE } from '@/repositories/paging'
import { adjustStock, listMovements } from '@/repositories/stock.repository'
import { croissant } from '@/test/support/bakery'
import { expectRefusal, openTill } from '@/test/support/ledger-till'

const { id } = croissant

let till
beforeEach(async () => {
  till = await openTill({ items: [{ ...croissant, stockCount: 24 }] })
})

const recount = (stockCount) => updateItem(till.db, { id, stockCount })
const addBatch = (delta) => adjustStock(till.db, { itemId: id, delta })
const history = (before = null) => listMovements(till.db, id, before)

test('saving a price does not undo the sales made while the form was open', async () => {
  await till.sell([[croissant, 6]])
  await updateItem(till.db, { id, priceCents: 350 })
  expect(await listItems(till.db)).toMatchObject([
    { priceCents: 350, stockCount: 18 },
  ])
})

test('a new batch adds to the count as it stands', async () => {
  await Promise.all([till.sell([[croissant, 6]]), addBatch(12)])
  expect(await till.stockOf(croissant)).toBe(30)
})

test('a count over 999,999 is refused', async () => {
  await recount(999_999)
  await expectRefusal(addBatch(1), 'stockTooLarge')
})

test('the history explains the count, newest first, and names each sale', async () => {
  await till.sell([[croissant, 3]])
  await till.edit(1, [1])
  await till.voidOut(1)
  await till.waste(croissant, 2)
  await recount(20)

  expect((await history()).rows).toMatchObject([
    { reason: 'count', delta: -2, stockAfter: 20, saleNumber: null },
    { reason: 'waste', delta: -2, stockAfter: 22, saleNumber: null },
    { reason: 'void', delta: 1, stockAfter: 24, saleNumber: 1 },
    { reason: 'edit', delta: 2, stockAfter: 23, saleNumber: 1 },
    { reason: 'sale', delta: -3, stockAfter: 21, saleNumber: 1 },
    { reason: 'count', delta: 24, stockAfter: 24, saleNumber: null },
  ])
})

test('an unchanged count and an untracked sale leave no entry', async () => {
  await recount(24)
  await recount(null)
  await till.sell([[croissant, 1]])
  await recount(5)

  expect((await history()).rows).toMatchObject([
    { delta: 5, stockAfter: 5 },
    { delta: -24, stockAfter: null },
    { delta: 24, stockAfter: 24 },
  ])
})

test('the history pages without repeats or gaps', async () => {
  for (let batch = 0; batch < PAGE_SIZE; batch++) await addBatch(1)
  const first = await history()

  expect(first.rows).toHaveLength(PAGE_SIZE)
  expect(first.rows.at(-1).stockAfter).toBe(25)
  expect(await history(first.next)).toMatchObject({
    rows: [{ stockAfter: 24 }],
    next: null,
  })
})
