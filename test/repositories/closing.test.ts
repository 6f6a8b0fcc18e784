import {
  closeDay,
  listSummaries,
  savePrepNotes,
} from '@/repositories/closing.repository'
import { updateItem } from '@/repositories/item.repository'
import { deleteWaste } from '@/repositories/waste.repository'
import { hasMovedSinceClosing } from '@/rules/closing'
import { croissant, latte } from '@/test/support/bakery'
import {
  cash,
  down,
  FRIDAY,
  openTill,
  TUESDAY,
} from '@/test/support/ledger-till'

let till
beforeEach(async () => {
  till = await openTill()
})

const history = async () => (await listSummaries(till.db, null)).rows

test('expected cash is the day’s cash payments, not what was tendered', async () => {
  await till.sell([[croissant, 2]], cash(2000))
  await till.sell([[latte, 1]])
  await till.book(down(4000))
  await till.book(down(1000, 'card'))
  await till.edit(1, [1])

  expect((await till.day()).cash).toEqual({
    salesCents: 650,
    depositsCents: 4000,
    givenBackCents: -325,
    totalCents: 4325,
  })
})

describe('waste', () => {
  test('it lowers stock, and deleting the entry puts it back once', async () => {
    const id = await till.waste(croissant, 2)
    expect(await till.stockOf(croissant)).toBe(8)

    await Promise.all([deleteWaste(till.db, id), deleteWaste(till.db, id)])
    expect(await till.stockOf(croissant)).toBe(10)
    expect((await till.day()).waste).toEqual([])
  })

  test('an entry from before tracking began puts nothing back', async () => {
    const id = await till.waste(latte, 2)
    await updateItem(till.db, { id: latte.id, stockCount: 10 })
    await deleteWaste(till.db, id)
    expect(await till.stockOf(latte)).toBe(10)
  })

  test('it keeps the cost that it was logged at', async () => {
    await till.waste(croissant, 2)
    await updateItem(till.db, { id: croissant.id, unitCostCents: 95 })
    expect((await till.day()).waste).toMatchObject([{ qty: 2, costCents: 160 }])
  })
})

describe('a closed day', () => {
  const notes = { day: TUESDAY, prepNotes: 'More rye' }

  beforeEach(async () => {
    await till.sell([[croissant, 2]], cash(1000))
    await till.sell([[latte, 1]])
    await till.waste(croissant, 2)
    await savePrepNotes(till.db, notes)
    await closeDay(till.db, TUESDAY)
  })

  test('is in the history with its figures and notes', async () => {
    expect(await history()).toEqual([
      {
        ...notes,
        revenueCents: 1137,
        saleCount: 2,
        itemsSold: 3,
        wasteCostCents: 160,
        cashExpectedCents: 650,
        closedAt: till.clock.now(),
      },
    ])
    expect(hasMovedSinceClosing(await till.day())).toBe(false)
  })

  test.each([
    ['a further sale', () => till.sell([[latte, 1]])],
    ['a void', () => till.voidOut(2)],
    ['a change of method', () => till.edit(1, [2], { method: 'card' })],
    ['more waste', () => till.waste(croissant, 1)],
  ])('keeps its summary after %s, and says it has moved', async (_, change) => {
    const before = await history()
    await change()
    expect(await history()).toEqual(before)
    expect(hasMovedSinceClosing(await till.day())).toBe(true)
  })

  test('closed again, has one summary with the new figures and the same notes', async () => {
    await till.voidOut(2)
    await closeDay(till.db, TUESDAY)
    expect(await history()).toMatchObject([{ ...notes, revenueCents: 650 }])
    expect(hasMovedSinceClosing(await till.day())).toBe(false)
  })
})

test('an earlier day can be closed, and takes its place in the history', async () => {
  await till.sell([[croissant, 1]])
  till.goTo(FRIDAY)
  await till.sell([[latte, 1]])
  await closeDay(till.db, FRIDAY)
  await closeDay(till.db, TUESDAY)

  expect(await history()).toMatchObject([
    { day: FRIDAY, revenueCents: 487 },
    { day: TUESDAY, revenueCents: 325, closedAt: till.clock.now() },
  ])
})
