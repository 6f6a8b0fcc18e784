import { PAGE_SIZE } from '@/repositories/paging'
import { listSales } from '@/repositories/sale-list.repository'
import { periodOf } from '@/rules/period'
import { anItem, croissant, latte } from '@/test/support/bakery'
import { cash, openTill, TUESDAY, WEDNESDAY } from '@/test/support/ledger-till'

const custard = anItem({ name: 'Crème brûlée', priceCents: 600 })
const roll = anItem({ name: 'Roll', priceCents: 200, taxable: false })

let till
beforeEach(async () => {
  till = await openTill({ items: [croissant, latte, custard, roll] })
})

async function everyPage(filter, before = null) {
  const { rows, next } = await listSales(till.db, filter, before)
  return next === null ? rows : [...rows, ...(await everyPage(filter, next))]
}

const found = async (filter) =>
  (await everyPage(filter)).map((sale) => sale.number)

describe('two days of sales', () => {
  beforeEach(async () => {
    await till.sell(
      [
        [croissant, 1],
        [latte, 1],
      ],
      cash(1000),
    )
    await till.sell([[custard, 1]])
    till.goTo(WEDNESDAY)
    await till.sell([[roll, 1]], cash(200))
    await till.sell([[croissant, 1]])
    await till.pickUp(await till.bookReady())
    await till.edit(2, [1], { note: 'For José' })
    await till.voidOut(4)
  })

  test('they come newest first, with what was sold and their marks', async () => {
    expect(await everyPage({})).toMatchObject([
      { number: 5, orderNumber: 1 },
      { number: 4, status: 'voided' },
      { number: 3, method: 'cash', totalCents: 200, editedAt: null },
      { number: 2, editedAt: till.clock.now() },
      { number: 1, lines: [{ name: 'Croissant', qty: 1 }, { name: 'Latte' }] },
    ])
  })

  test('each has its whole day’s totals, without the voided sale', async () => {
    expect(await everyPage({ method: 'cash' })).toMatchObject([
      { day: { saleCount: 2, revenueCents: 8860 } },
      { day: { saleCount: 2, revenueCents: 1462 } },
    ])
  })

  test.each([
    ['4', [4]],
    ['#2', [2]],
    ['#99', []],
    ['8.12', [1]],
    ['$86.60', [5]],
    ['CROISS', [4, 1]],
    ['creme', [2]],
    ['BRÛLÉE crème', [2]],
    ['cake', [5]],
    ['jose', [2]],
    ['%', []],
    ['  ', [5, 4, 3, 2, 1]],
  ])('a search for "%s" finds %j', async (search, numbers) => {
    expect(await found({ search })).toEqual(numbers)
  })

  test('a bare number finds that sale first, and then that amount', async () => {
    expect(await found({ search: '2' })).toEqual([2, 3])
  })

  test.each([
    ['method', { method: 'cash' }, [3, 1]],
    ['edited', { mark: 'edited' }, [2]],
    ['voided', { mark: 'voided' }, [4]],
    ['date', { period: periodOf('day', TUESDAY) }, [2, 1]],
    [
      'method and date',
      { method: 'card', period: periodOf('day', TUESDAY) },
      [2],
    ],
    ['method and item', { method: 'cash', search: 'croissant' }, [1]],
    ['method and number', { method: 'cash', search: '#2' }, []],
  ])('they filter by %s', async (_, filter, numbers) => {
    expect(await found(filter)).toEqual(numbers)
  })
})

describe('more sales than a page holds', () => {
  const count = 2 * PAGE_SIZE + 1
  const newestFirst = Array.from({ length: count }, (_, at) => count - at)

  beforeEach(() => Promise.all(newestFirst.map(() => till.sell([[roll, 1]]))))

  test.each([{}, { search: 'roll' }, { method: 'card' }])(
    'pages of %j have no repeats or gaps',
    async (filter) => {
      expect(await found(filter)).toEqual(newestFirst)
    },
  )

  test('a sale found by both number and amount is listed once', async () => {
    const others = newestFirst.filter((number) => number !== 2)
    expect(await found({ search: '2' })).toEqual([2, ...others])
  })

  test('a sale made between two pages does not shift the second', async () => {
    const first = await listSales(till.db, {}, null)
    await till.sell([[roll, 1]])
    const second = await listSales(till.db, {}, first.next)

    expect(first.rows).toHaveLength(PAGE_SIZE)
    expect(second.rows[0]).toMatchObject({
      number: count - PAGE_SIZE,
      day: { saleCount: count + 1 },
    })
  })
})
