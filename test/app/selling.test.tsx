import { screen } from '@testing-library/react-native'

import { testDevice } from '@/test/stand-ins/test-device'
import { croissant } from '@/test/support/bakery'
import {
  cartTotal,
  field,
  launch,
  openRegister,
  rowsOf,
  settle,
  setUpBakery,
  tap,
  text,
  type,
  unlock,
} from '@/test/support/phone-app'

test('a new owner sets up, sells for cash and texts the receipt', async () => {
  const device = testDevice()
  await launch(device)
  await setUpBakery()
  await tap('Add your first item')
  await type('Name', 'Croissant')
  await type('Price', '3')
  await tap('Save item', 'Menu', 'New item')
  await type('Name', 'Latte')
  await type('Price', '4,50')
  await tap('Save item', 'Register', 'Croissant', 'Latte')
  expect(cartTotal()).toHaveTextContent('$8.12')

  await tap('Charge', '$10')
  await type('Phone for a text receipt (optional)', '(212) 555-0123')
  await tap('Complete')
  expect(screen.getByTestId('sale-done')).toHaveTextContent(/Change due\$1\.88/)
  expect(device.feedback.haptics).toEqual(['tap', 'tap', 'success'])

  await tap('Text receipt')
  expect(device.sms.composed).toEqual([
    {
      phone: '+12125550123',
      text: expect.stringMatching(
        /Corner Bakery.*Croissant.*Latte.*\$0\.62.*\$8\.12.*\$1\.88/s,
      ),
    },
  ])
  expect(device.feedback.toasts).toEqual([])
})

test.each([
  ['is unavailable', { isAvailable: async () => false }],
  ['throws', { compose: () => Promise.reject(new Error('No SMS app')) }],
])('the receipt can be copied when the composer %s', async (_, sms) => {
  const { device } = await openRegister()
  Object.assign(device.sms, sms)
  await tap('Latte', 'Charge', 'Card', 'Complete', 'Text receipt')
  await type('Phone number', '212.555.0123')
  await tap('Write text')
  expect(text('This device can’t send texts')).toBeOnTheScreen()

  await tap('Copy text')
  expect(device.clipboard.text).toMatch(/Latte.*\$4\.87/s)
})

test('Complete pressed five times during a slow save makes one sale', async () => {
  const { device, db, stockOf } = await openRegister()
  await tap('Croissant', 'Charge', 'Card')
  let finishSaving
  const slowDisk = new Promise((resolve) => (finishSaving = resolve))
  device.databases.beforeStatement = () => slowDisk
  await tap(...Array(5).fill('Complete'))
  finishSaving()
  await settle()

  expect(text(/^Sale #1 /)).toBeOnTheScreen()
  expect(await rowsOf(db, 'sales')).toHaveLength(1)
  expect(await stockOf(croissant)).toBe(9)
})

test('saving a price keeps the stock that sold while the form was open', async () => {
  const { sell, stockOf } = await openRegister({
    items: [{ ...croissant, stockCount: 24 }],
  })
  await tap('Menu')
  await unlock()
  await tap('Croissant')
  expect(field('Stock count')).toHaveDisplayValue('24')

  await sell([[croissant, 6]])
  await type('Price', '3.25')
  await tap('Save item')
  expect(text('$3.25')).toBeOnTheScreen()
  expect(await stockOf(croissant)).toBe(18)
})

test('a cart opened at 23:59 and paid at 00:01 belongs to the new day', async () => {
  const { clock, day } = await openRegister()
  clock.set('2027-01-05T23:59')
  await tap('Croissant', 'Charge', 'Card')
  clock.set('2027-01-06T00:01')
  await tap('Complete')

  expect((await day('2027-01-05')).report.saleCount).toBe(0)
  expect((await day('2027-01-06')).report.saleCount).toBe(1)
})

test('a receipt phone is still there after going back for another item', async () => {
  await openRegister()
  await tap('Croissant', 'Charge')
  await type('Phone for a text receipt (optional)', '212 555 0123')
  await tap('Back', 'Latte', 'Charge', 'Card', 'Complete')
  expect(text('(212) 555-0123')).toBeOnTheScreen()
})

test('a receipt phone does not pass to the next customer from an emptied cart', async () => {
  const { db } = await openRegister()
  await tap('Croissant', 'Charge')
  await type('Phone for a text receipt (optional)', '212 555 0123')
  await tap('Back', 'Remove Croissant', 'Latte', 'Charge', 'Card', 'Complete')
  expect(await rowsOf(db, 'sales')).toMatchObject([{ receiptPhone: null }])
})
