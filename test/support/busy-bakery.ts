import { randomUUID } from 'node:crypto'

import { saveCategory } from '@/repositories/category.repository'
import { closeDay, savePrepNotes } from '@/repositories/closing.repository'
import {
  advanceOrder,
  pickUpOrder,
} from '@/repositories/order-status.repository'
import { createOrder } from '@/repositories/order.repository'
import { savePurchase } from '@/repositories/purchase.repository'
import { editSale, voidSale } from '@/repositories/revision.repository'
import { logWaste } from '@/repositories/waste.repository'
import { lineOfItem } from '@/rules/menu'
import { USUAL_CHOICES } from '@/rules/revision'
import { setPin } from '@/services/pin.service'
import { testDevice } from '@/test/stand-ins/test-device'
import { anItem, aSale, openBakery } from '@/test/support/bakery'

export const OLD_PIN = '482913'

export const formula = anItem({
  name: '=1+1',
  priceCents: 300,
  unitCostCents: 80,
  stockCount: 1,
})
export const cake = anItem({
  name: 'Cake, 8" round',
  priceCents: 8000,
  photoName: 'cake.jpg',
})
const custard = anItem({ name: 'Crème brûlée', priceCents: 450 })

/** A bakery with some of every kind of record, and awkward text in them. */
export async function openBusyBakery() {
  const device = testDevice()
  const bakery = await openBakery({
    ...device,
    items: [formula, cake, custard],
  })
  const { db, sell } = bakery
  const day = '2027-01-05'

  await setPin(device, OLD_PIN)
  await device.photos.write('cake.jpg', Uint8Array.of(1, 2, 3))
  await device.photos.write('receipt.jpg', Uint8Array.of(4, 5))
  await saveCategory(db, { id: randomUUID(), name: '@home' })

  const { sale: edited } = await sell(
    [
      [formula, 3],
      [custard, 1],
    ],
    {
      method: 'cash',
      cashCents: 2000,
      receiptPhone: '+12125550123',
    },
  )
  await editSale(db, {
    ...edited,
    ...USUAL_CHOICES,
    lines: [{ ...edited.lines[0], qty: 2 }, edited.lines[1]],
    note: 'One too many\n-sorry',
  })
  const { sale: voided } = await sell([[custard, 2]])
  await voidSale(db, { ...voided, ...USUAL_CHOICES, reason: '+1 mistake' })

  const number = await createOrder(db, {
    id: randomUUID(),
    customerName: 'Robin Doe',
    phone: null,
    pickupAt: device.clock.now(),
    notes: '',
    lines: [lineOfItem(cake)],
    deposit: { amountCents: 4000, method: 'cash' },
  })
  for (const to of ['confirmed', 'ready'])
    await advanceOrder(db, { number, to })
  await pickUpOrder(db, { ...aSale([]), number })

  await savePurchase(db, {
    id: randomUUID(),
    vendor: 'Millstone Supply',
    purchasedOn: day,
    totalCents: 2300,
    category: 'ingredients',
    photoName: 'receipt.jpg',
    ocrText: 'FLOUR\t24.50',
    lines: [
      { description: 'Flour', amountCents: 2450 },
      { description: 'Coupon', amountCents: -150 },
    ],
  })
  await logWaste(db, { id: randomUUID(), day, itemId: formula.id, qty: 1 })
  await savePrepNotes(db, { day, prepNotes: 'Feed the starter' })
  await closeDay(db, day)
  return { ...bakery, device }
}
