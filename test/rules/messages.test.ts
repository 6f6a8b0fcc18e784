import { editSale, getSaleRecord } from '@/repositories/revision.repository'
import { getSettings } from '@/repositories/settings.repository'
import { receiptText } from '@/rules/messages'
import { USUAL_CHOICES } from '@/rules/revision'
import { openBusyBakery } from '@/test/support/busy-bakery'

const PICKUP = 3

async function receiptAfterEdit(db, changes) {
  const { sale } = await getSaleRecord(db, PICKUP)
  const edited = await editSale(db, { ...sale, ...USUAL_CHOICES, ...changes })
  return receiptText(edited.sale, await getSettings(db))
}

test('an order’s receipt parts the deposit from what was paid at the counter', async () => {
  const { db } = await openBusyBakery()
  expect(await receiptAfterEdit(db, {})).toContain(
    'Deposit: $40.00\nCard: $46.60',
  )
  expect(
    await receiptAfterEdit(db, { method: 'cash', cashCents: 5000 }),
  ).toMatch(
    /Edited Jan 5, 2027, 9:00 AM.*Deposit: \$40\.00\nCash: \$50\.00\nChange: \$3\.40/s,
  )
})

test('giving back part of a deposit does not add to the cash handed over', async () => {
  const { db } = await openBusyBakery()
  await receiptAfterEdit(db, { method: 'cash', cashCents: 5000 })
  const slice = {
    position: null,
    itemId: null,
    name: 'Slice',
    unitPriceCents: 1000,
    taxable: false,
    qty: 1,
  }

  expect(await receiptAfterEdit(db, { lines: [slice] })).toContain(
    'Deposit: $10.00\nCash: $50.00',
  )
})
