import { updateItem } from '@/repositories/item.repository'
import { getSaleRecord } from '@/repositories/revision.repository'
import { listSales } from '@/repositories/sale-list.repository'
import { updateSettings } from '@/repositories/settings.repository'
import { lineOfItem } from '@/rules/menu'
import { dumpTables } from '@/test/support/atomicity'
import { croissant, latte } from '@/test/support/bakery'
import {
  card,
  cash,
  customLine,
  down,
  expectRefusal,
  FRIDAY,
  openTill,
  TUESDAY,
} from '@/test/support/ledger-till'

const breakfast = [
  [croissant, 1],
  [latte, 1],
]

let till
beforeEach(async () => {
  till = await openTill()
})

const stock = () => till.stockOf(croissant)
const payments = async () =>
  (await getSaleRecord(till.db, 1)).payments.map(
    ({ kind, method, amountCents }) => `${kind} ${method} ${amountCents}`,
  )

async function figuresOn(day) {
  const { report, cash } = await till.day(day)
  return { revenue: report.revenueCents, drawer: cash.totalCents }
}

describe('what an edit keeps', () => {
  const dearer = {
    name: 'Butter croissant',
    priceCents: 400,
    unitCostCents: 95,
  }

  test('the number, time and rate, and each line’s name, price and cost', async () => {
    const { createdAt } = (await till.sell([[croissant, 2]])).sale
    await updateItem(till.db, { id: croissant.id, ...dearer })
    await updateSettings(till.db, { taxRate: 9000 })
    till.goTo(FRIDAY)

    expect((await till.edit(1, [1])).sale).toMatchObject({
      number: 1,
      createdAt,
      editedAt: till.clock.now(),
      taxRate: 8250,
      totalCents: 325,
      lines: [{ name: 'Croissant', unitPriceCents: 300, unitCostCents: 80 }],
    })
  })

  test('an added line takes today’s price and cost beside the old one', async () => {
    await till.sell([[croissant, 1]])
    await updateItem(till.db, { id: croissant.id, ...dearer })
    const added = [lineOfItem({ ...croissant, ...dearer })]

    expect((await till.edit(1, [1], { added })).sale.lines).toMatchObject([
      { unitPriceCents: 300, unitCostCents: 80 },
      { unitPriceCents: 400, unitCostCents: 95 },
    ])
    expect(await stock()).toBe(8)
  })

  test('what the sale was before each change, and what that did to stock', async () => {
    const sold = await till.sell([[croissant, 3]])
    const edited = await till.edit(1, [1])
    await till.voidOut(1, { reason: 'Rung twice' })

    expect((await getSaleRecord(till.db, 1)).revisions).toMatchObject([
      {
        kind: 'edit',
        saleBefore: sold.sale,
        stockMoved: [{ before: 7, after: 9 }],
      },
      {
        kind: 'void',
        reason: 'Rung twice',
        saleBefore: edited.sale,
        stockMoved: [{ before: 9, after: 10 }],
      },
    ])
  })
})

describe('write-back', () => {
  test('stock follows each edit and the void, and a second void is refused', async () => {
    await till.sell([[croissant, 3]])
    expect(await stock()).toBe(7)
    await till.edit(1, [5])
    expect(await stock()).toBe(5)
    await till.edit(1, [1])
    expect(await stock()).toBe(9)
    await till.voidOut(1)
    expect(await stock()).toBe(10)
    await expectRefusal(till.voidOut(1), 'saleVoided')
    expect(await stock()).toBe(10)
  })

  test('what was sold before tracking began does not go back', async () => {
    await till.sell([[latte, 5]])
    await updateItem(till.db, { id: latte.id, stockCount: 10 })
    await till.voidOut(1)
    expect(await till.stockOf(latte)).toBe(10)
  })

  test('switching it off holds for one save', async () => {
    await till.sell([[croissant, 3]])
    await till.edit(1, [1], { writeBack: false })
    expect(await stock()).toBe(7)
    await till.voidOut(1)
    expect(await stock()).toBe(8)
  })

  test('it can be switched off for a void', async () => {
    await till.sell([[croissant, 3]])
    await till.voidOut(1, { writeBack: false })
    expect(await stock()).toBe(7)
  })

  test('an archived item gets its stock back', async () => {
    await till.sell([[croissant, 2]])
    await updateItem(till.db, { id: croissant.id, archived: true })
    await till.voidOut(1)
    expect(await stock()).toBe(10)
  })

  test.each([
    [8, { level: 'low', stockCount: 2 }],
    [11, { level: 'negative', stockCount: -1 }],
  ])('an edit up to %i warns as a sale does', async (qty, alert) => {
    await till.sell([[croissant, 1]])
    expect((await till.edit(1, [qty])).stockAlerts).toMatchObject([alert])
  })
})

describe('Tuesday’s $8.12 cash sale, changed on Friday', () => {
  const recordOnly = { moneyMovesNow: false }

  beforeEach(async () => {
    await till.sell(breakfast, cash(2000))
    till.goTo(FRIDAY)
  })

  test('a void with the money given back comes out of Friday’s drawer', async () => {
    await till.voidOut(1)
    expect(await figuresOn(TUESDAY)).toEqual({ revenue: 0, drawer: 812 })
    expect(await figuresOn(FRIDAY)).toEqual({ revenue: 0, drawer: -812 })
  })

  test('a void of a wrong record corrects Tuesday’s drawer', async () => {
    await till.voidOut(1, recordOnly)
    expect(await payments()).toEqual(['sale cash 812', 'correction cash -812'])
    expect(await figuresOn(TUESDAY)).toEqual({ revenue: 0, drawer: 0 })
    expect(await figuresOn(FRIDAY)).toEqual({ revenue: 0, drawer: 0 })
  })

  test('money collected now is Tuesday’s revenue and Friday’s cash', async () => {
    await till.edit(1, [2, 1])
    expect(await figuresOn(TUESDAY)).toEqual({ revenue: 1137, drawer: 812 })
    expect(await figuresOn(FRIDAY)).toEqual({ revenue: 0, drawer: 325 })
  })

  test('an edit of a wrong record changes only Tuesday', async () => {
    await till.edit(1, [1, 0], recordOnly)
    expect(await figuresOn(TUESDAY)).toEqual({ revenue: 325, drawer: 325 })
    expect(await figuresOn(FRIDAY)).toEqual({ revenue: 0, drawer: 0 })
  })

  test('a change of method only fixes the record', async () => {
    await till.edit(1, [1, 1], card)
    expect(await figuresOn(TUESDAY)).toEqual({ revenue: 812, drawer: 0 })
    expect(await figuresOn(FRIDAY)).toEqual({ revenue: 0, drawer: 0 })
  })
})

describe('payments', () => {
  test('money given back unwinds them newest first, each up to its amount', async () => {
    await till.bookReady({ lines: [customLine('Pie', 2000, 4)], ...down(3000) })
    await till.payMore(1, 1000, 'other')
    await till.pickUp(1, card)
    await till.edit(1, [1])

    expect((await payments()).slice(3)).toEqual([
      'refund card -4660',
      'refund other -1000',
      'refund cash -835',
    ])
  })

  test('a change of method leaves deposits alone', async () => {
    await till.pickUp(await till.bookReady(down(4000)), card)
    await till.edit(1, [1], { method: 'other' })
    expect(await payments()).toEqual(['deposit cash 4000', 'sale other 4660'])
  })

  test('cash is asked for again only above what was tendered', async () => {
    await till.sell([[croissant, 1]], cash(650))
    expect((await till.edit(1, [2])).sale.tenderedCents).toBe(650)
    await expectRefusal(till.edit(1, [3]), 'cashShort')
    await expectRefusal(till.edit(1, [3], cash(973)), 'cashShort')
    expect((await till.edit(1, [3], cash(974))).sale.tenderedCents).toBe(974)
  })

  test('a change to cash asks for the amount, and a change back forgets it', async () => {
    await till.sell([[croissant, 1]])
    await expectRefusal(till.edit(1, [1], cash(null)), 'cashShort')
    expect((await till.edit(1, [1], cash(500))).sale.tenderedCents).toBe(500)
    expect((await till.edit(1, [1], card)).sale.tenderedCents).toBeNull()
  })
})

test('a voided sale leaves the report, and its number is not used again', async () => {
  await till.sell(breakfast, cash(1000))
  await till.sell([[croissant, 1]])
  await till.voidOut(2)

  expect((await till.day()).report).toMatchObject({
    revenueCents: 812,
    saleCount: 1,
    byMethod: { cash: 812, card: 0 },
  })
  expect((await till.sell(breakfast)).sale.number).toBe(3)
})

test('a voided sale stays listed, and cannot be edited', async () => {
  await till.sell(breakfast)
  await till.voidOut(1)

  await expectRefusal(till.edit(1, [2, 2]), 'saleVoided')
  expect((await listSales(till.db, {}, null)).rows).toMatchObject([
    { number: 1, status: 'voided', totalCents: 812 },
  ])
})

test('a sale with its last line at 0 is never saved', async () => {
  await till.sell([[croissant, 1]])
  const before = await dumpTables(till.db)
  await expectRefusal(till.edit(1, [0]), 'noLines')
  expect(await dumpTables(till.db)).toEqual(before)
})

test('an edit or a void of a sale that has changed meanwhile is refused', async () => {
  const { revision } = (await till.sell([[croissant, 3]])).sale
  await till.edit(1, [2])

  await expectRefusal(till.edit(1, [1], { revision }), 'saleChanged')
  await expectRefusal(till.voidOut(1, { revision }), 'saleChanged')
  expect(await stock()).toBe(8)
})
