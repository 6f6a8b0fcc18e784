import {
  deletePurchase,
  getPurchase,
  getSpending,
  savePurchase,
} from '@/repositories/purchase.repository'
import { periodOf } from '@/rules/period'
import { dumpTables } from '@/test/support/atomicity'
import { croissant } from '@/test/support/bakery'
import { openTill, TUESDAY } from '@/test/support/ledger-till'

const january = periodOf('month', TUESDAY)

const flour = {
  id: 'flour',
  vendor: 'Prairie Mill',
  purchasedOn: TUESDAY,
  totalCents: 4200,
  category: 'ingredients',
  photoName: 'receipt.jpg',
  ocrText: 'TOTAL 42.00',
  lines: [
    { description: 'Flour', amountCents: 4500 },
    { description: 'Coupon', amountCents: -500 },
  ],
}

test('a purchase is saved with its lines, and saving again replaces it', async () => {
  const { db } = await openTill()
  await savePurchase(db, flour)
  expect(await getPurchase(db, flour.id)).toEqual(flour)

  const corrected = { ...flour, totalCents: 4500, lines: [flour.lines[0]] }
  await savePurchase(db, corrected)
  expect(await getPurchase(db, flour.id)).toEqual(corrected)
})

test('a deleted purchase takes its lines with it', async () => {
  const { db } = await openTill()
  await savePurchase(db, flour)
  await deletePurchase(db, flour.id)

  expect(await getPurchase(db, flour.id)).toBeNull()
  expect((await dumpTables(db)).purchaseLines).toEqual([])
})

test('a month’s purchases go by their own date and total, the latest first', async () => {
  const { db } = await openTill()
  for (const day of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
    await savePurchase(db, { ...flour, id: day, purchasedOn: day })
  }
  await savePurchase(db, { ...flour, category: 'packaging' })

  expect((await getSpending(db, january)).purchases).toMatchObject([
    { purchasedOn: '2027-01-31', category: 'ingredients', totalCents: 4200 },
    { purchasedOn: TUESDAY, category: 'packaging' },
    { purchasedOn: '2027-01-01' },
  ])
})

test('spending has the month’s waste and the revenue to compare with', async () => {
  const { db, sell, voidOut, waste } = await openTill()
  await sell([[croissant, 1]])
  await sell([[croissant, 2]])
  await voidOut(2)
  await waste(croissant, 2, '2027-01-31')
  await waste(croissant, 1, '2027-02-01')

  expect(await getSpending(db, january)).toEqual({
    purchases: [],
    wasteCostCents: 160,
    revenueCents: 325,
  })
  expect(await getSpending(db, periodOf('month', '2027-02-01'))).toEqual({
    purchases: [],
    wasteCostCents: 80,
    revenueCents: 0,
  })
})
