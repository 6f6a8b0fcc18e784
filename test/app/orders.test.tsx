import { createOrder } from '@/repositories/order.repository'
import { lineOfItem } from '@/rules/menu'
import { latte } from '@/test/support/bakery'
import { aPhone, launch, moveClock, tap, text } from '@/test/support/phone-app'

const MINUTE = 60_000

test('an order turns Overdue while its list is open', async () => {
  const { device, db, clock } = await aPhone()
  await createOrder(db, {
    id: device.crypto.uuid(),
    customerName: 'Maria',
    phone: null,
    pickupAt: clock.now() + 30 * MINUTE,
    notes: '',
    lines: [lineOfItem(latte)],
    deposit: null,
  })
  await launch(device)
  await tap('Pre-orders')
  await moveClock(device, 29 * MINUTE)
  expect(text('Maria')).toBeOnTheScreen()
  expect(text('Overdue')).not.toBeOnTheScreen()

  await moveClock(device, 2 * MINUTE)
  expect(text('Overdue')).toBeOnTheScreen()
})
