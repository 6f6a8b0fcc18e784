import { editSale } from '@/repositories/revision.repository'
import { testDevice } from '@/test/stand-ins/test-device'
import { croissant } from '@/test/support/bakery'
import {
  aPhone,
  cartTotal,
  failStatements,
  field,
  launch,
  openRegister,
  OWNER_PIN,
  relaunch,
  rowsOf,
  tap,
  text,
  type,
  typePin,
  unlock,
} from '@/test/support/phone-app'

const NOT_SAVED = 'That wasn’t saved. Please try again.'

function expectError({ feedback }, title) {
  expect(feedback.toasts).toEqual([{ title, kind: 'error' }])
  expect(text(title)).toBeOnTheScreen()
}

async function editSaleOfThree() {
  const phone = await aPhone()
  const { sale } = await phone.sell([[croissant, 3]])
  await launch(phone.device)
  await tap('More', 'Transactions')
  await unlock()
  await tap('#1', 'Edit sale', 'One less Croissant')
  return { ...phone, sale }
}

describe('a failed write keeps the input, says so, and can be retried', () => {
  test('at Checkout', async () => {
    const { device, db } = await openRegister()
    await tap('Croissant', 'Charge')
    await type('Cash received', '7')
    const mend = failStatements(device, /COMMIT/)
    await tap('Complete')
    expectError(device, NOT_SAVED)
    expect(field('Cash received')).toHaveDisplayValue('7')
    expect(await rowsOf(db, 'sales')).toEqual([])

    mend()
    await tap('Complete')
    expect(text(/^Sale #1 /)).toBeOnTheScreen()
    expect(text('$3.75')).toBeOnTheScreen()
  })

  test('in the edit of a sale', async () => {
    const { device, stockOf } = await editSaleOfThree()
    await type('Note', 'One was burnt')
    const mend = failStatements(device, /COMMIT/)
    await tap('Save changes')
    expectError(device, NOT_SAVED)
    expect(field('Note')).toHaveDisplayValue('One was burnt')
    expect(await stockOf(croissant)).toBe(7)

    mend()
    await tap('Save changes')
    expect(text('One was burnt')).toBeOnTheScreen()
    expect(await stockOf(croissant)).toBe(8)
  })

  test('in the order form', async () => {
    const { device, db } = await openRegister()
    await tap('Pre-orders', 'New pre-order', 'Add an item', 'Latte')
    await type('Customer name', 'Maria')
    const mend = failStatements(device, /COMMIT/)
    await tap('Save order')
    expectError(device, NOT_SAVED)
    expect(field('Customer name')).toHaveDisplayValue('Maria')
    expect(await rowsOf(db, 'orders')).toEqual([])

    mend()
    await tap('Save order')
    expect(text('Pre-order #1')).toBeOnTheScreen()
  })
})

test('an edit of a sale that has changed since is refused with the reason', async () => {
  const { device, db, sale, stockOf } = await editSaleOfThree()
  await editSale(db, {
    ...sale,
    note: 'Changed meanwhile',
    cashCents: null,
    writeBack: true,
    moneyMovesNow: true,
  })
  await tap('Save changes')
  expectError(device, 'This sale changed after you opened it. Open it again.')
  expect(await stockOf(croissant)).toBe(7)
})

test('the cart returns after the app is killed', async () => {
  const { device } = await openRegister()
  await tap('Croissant', 'Latte')
  await relaunch(device)
  expect(cartTotal()).toHaveTextContent('$8.12')
})

test('killed just after Complete, it has one sale and an empty cart', async () => {
  const { device, db } = await openRegister()
  await tap('Croissant', 'Charge', 'Card')
  const mend = failStatements(device, /INTO drafts/)
  await tap('Complete')
  expect(JSON.stringify(await rowsOf(db, 'drafts'))).toContain('Croissant')

  mend()
  await relaunch(device)
  expect(cartTotal()).toHaveTextContent('$0.00')
  expect(await rowsOf(db, 'sales')).toHaveLength(1)
})

test('a screen that crashes can be tried again, and the cart is kept', async () => {
  const { device } = await openRegister()
  device.DatePicker = () => {
    throw new Error('No native view')
  }
  await tap('Latte', 'Pre-orders', 'New pre-order')
  expect(text('This screen ran into a problem')).toBeOnTheScreen()
  expect(console.error).toHaveBeenCalledTimes(1)
  console.error.mockClear()

  device.DatePicker = () => null
  await tap('Try again')
  expect(field('Customer name')).toBeOnTheScreen()
  await tap('Back', 'Register')
  expect(cartTotal()).toHaveTextContent('$4.87')
})

test('a failed migration says so, and can be tried again', async () => {
  const device = testDevice()
  const mend = failStatements(device, /user_version =/)
  await launch(device)
  expect(text('Crumbtill couldn’t open your records')).toBeOnTheScreen()

  mend()
  await tap('Try again')
  expect(text('Welcome to Crumbtill')).toBeOnTheScreen()
})

test('a backup brings the bakery to a new phone', async () => {
  const { device: lost, sell } = await aPhone()
  await sell([[croissant, 1]])
  await launch(lost)
  await tap('More', 'Settings')
  await unlock()
  await tap('Back up')
  const [{ uri }] = lost.files.shared

  const device = testDevice()
  device.databases.disk.set(uri, lost.databases.disk.get(uri))
  device.files.chosenUri = uri
  await relaunch(device)
  await tap('Restore a backup')
  await typePin(OWNER_PIN, 'New PIN')
  await typePin(OWNER_PIN, 'Repeat the PIN')
  await tap('Restore', 'Latte', 'Charge', 'Card', 'Complete')
  expect(text(/^Sale #2 /)).toBeOnTheScreen()
})
