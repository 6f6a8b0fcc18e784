import { fireEvent, screen } from '@testing-library/react-native'

import { setPin } from '@/services/pin.service'
import { PHOTO_BYTES } from '@/test/stand-ins/test-camera'
import { testDevice } from '@/test/stand-ins/test-device'
import {
  button,
  cartTotal,
  field,
  launch,
  moveClock,
  openRegister,
  openSheet,
  OWNER_PIN,
  relaunch,
  settle,
  setUpBakery,
  tap,
  text,
  type,
  typePin,
  unlock,
  wait,
} from '@/test/support/phone-app'

const SECOND = 1_000
const MINUTE = 60 * SECOND
const DAY = 24 * 60 * MINUTE

const prompt = () => text('Enter your PIN')
const reports = () => text('No sales in this period')

async function miss(times, submit = 'Unlock') {
  for (let count = 0; count < times; count++) {
    await typePin('1111')
    await tap(submit)
  }
}

async function openUnlocked(tab) {
  const phone = await openRegister()
  await tap(tab)
  await unlock()
  return phone
}

describe('wrong PINs', () => {
  test('five lock it for 60 seconds, across a relaunch and Customer Menu', async () => {
    const { device } = await openRegister()
    await tap('Reports')
    await miss(3)
    expect(text('Wrong PIN. 2 tries left.')).toBeOnTheScreen()

    await relaunch(device)
    await tap('More', 'Customer Menu', 'Open', 'Leave Customer Menu')
    await miss(2, 'Leave')
    await moveClock(device, 59 * SECOND)
    expect(text(/Try again in 1 second\./)).toBeOnTheScreen()
    expect(field('PIN')).not.toBeOnTheScreen()

    await moveClock(device, SECOND)
    await typePin(OWNER_PIN)
    await tap('Leave')
    expect(cartTotal()).toBeOnTheScreen()
  })

  test('a clock set back a day adds at most 60 seconds to a lockout', async () => {
    const { device } = await openRegister()
    await tap('Reports')
    await miss(5)
    await moveClock(device, -DAY)
    expect(text(/Try again in 60 seconds/)).toBeOnTheScreen()

    await moveClock(device, MINUTE)
    await unlock()
    expect(reports()).toBeOnTheScreen()
  })

  test('too few digits do not count as a try', async () => {
    await openRegister()
    await tap('Reports')
    await unlock('11')
    expect(text('Enter 4 to 6 digits.')).toBeOnTheScreen()
    await miss(1)
    expect(text('Wrong PIN. 4 tries left.')).toBeOnTheScreen()
  })

  test('Backspace in a cell after an empty one keeps what was typed', async () => {
    await openRegister()
    await tap('Reports')
    await typePin('2')
    const [first, , , fourth] = screen.getAllByLabelText('PIN')
    fireEvent(fourth, 'focus')
    fireEvent(fourth, 'keyPress', { nativeEvent: { key: 'Backspace' } })
    await settle()
    expect(first).toHaveDisplayValue('2')
  })
})

describe('once unlocked', () => {
  test('it locks five minutes after the last activity on an admin screen', async () => {
    const { device } = await openUnlocked('Menu')
    await tap('New item')
    await moveClock(device, 4 * MINUTE)
    await type('Name', 'Rye')
    await moveClock(device, 5 * MINUTE - SECOND)
    expect(prompt()).not.toBeOnTheScreen()
    await moveClock(device, SECOND)
    expect(prompt()).toBeOnTheScreen()
  })

  test('six minutes of selling do not keep it open', async () => {
    const { device } = await openUnlocked('Reports')
    await tap('Register', 'Latte', 'Charge')
    await moveClock(device, 3 * MINUTE)
    await type('Cash received', '5')
    await moveClock(device, 3 * MINUTE)
    await tap('Complete', 'Reports')
    expect(prompt()).toBeOnTheScreen()
    expect(reports()).not.toBeOnTheScreen()
  })

  test('a clock set back a day does not keep it open', async () => {
    const { device } = await openUnlocked('Reports')
    await moveClock(device, -DAY)
    await moveClock(device, 5 * MINUTE)
    expect(prompt()).toBeOnTheScreen()
  })

  test('“Lock now” locks it, and so does a relaunch', async () => {
    const { device } = await openUnlocked('Reports')
    await tap('Lock now')
    expect(reports()).not.toBeOnTheScreen()
    await unlock()
    expect(reports()).toBeOnTheScreen()

    await relaunch(device)
    await tap('Reports')
    expect(prompt()).toBeOnTheScreen()
  })

  test('locking covers a form and its sheet, and keeps what was typed', async () => {
    const { device } = await openUnlocked('Menu')
    await tap('New item')
    await type('Name', 'Rye')
    await openSheet('Add a photo')
    expect(button('Take a photo')).toBeOnTheScreen()
    await moveClock(device, 5 * MINUTE)
    expect(field('Name')).not.toBeOnTheScreen()
    await wait(SECOND)
    expect(button('Take a photo')).not.toBeOnTheScreen()

    await unlock()
    expect(field('Name')).toHaveDisplayValue('Rye')
  })
})

test('Customer Menu warns, asks for the PIN 10 seconds later, and survives a relaunch', async () => {
  const { device } = await openUnlocked('Reports')
  await tap('More', 'Customer Menu')
  expect(text(/Leaving it needs the owner’s PIN/)).toBeOnTheScreen()
  await tap('Open')
  await moveClock(device, 10 * SECOND)
  await tap('Leave Customer Menu')
  expect(field('PIN')).toBeOnTheScreen()
  expect(button(/Erase|Forgot/)).not.toBeOnTheScreen()

  await relaunch(device)
  expect(button('Leave Customer Menu')).toBeOnTheScreen()
  expect(button('Register')).not.toBeOnTheScreen()
})

describe.each([
  ['throws', (secrets) => (secrets.isReadable = false)],
  ['has lost the PIN', (secrets) => secrets.values.clear()],
])('when the secure store %s', (_, spoil) => {
  test('admin stays locked, Customer Menu is refused and selling goes on', async () => {
    const { device } = await openRegister()
    spoil(device.secrets)
    await relaunch(device)
    await tap('Reports')
    expect(button('Retry')).toBeOnTheScreen()
    expect(button('Erase all data')).toBeOnTheScreen()
    expect(field('PIN')).not.toBeOnTheScreen()

    await tap('More', 'Customer Menu', 'Open')
    expect(text('The PIN can’t be read, so this can’t open.')).toBeOnTheScreen()

    await tap('Cancel', 'Register', 'Latte', 'Charge', 'Card', 'Complete')
    expect(text(/^Sale #1 /)).toBeOnTheScreen()
  })
})

test('an unreadable PIN offers erasing at Customer Menu, until Retry reads it', async () => {
  const { device } = await openRegister()
  await tap('More', 'Customer Menu', 'Open')
  device.secrets.isReadable = false
  await tap('Leave Customer Menu')
  expect(button('Erase all data')).toBeOnTheScreen()

  device.secrets.isReadable = true
  await tap('Retry')
  expect(field('PIN')).toBeOnTheScreen()
  expect(button('Erase all data')).not.toBeOnTheScreen()
})

test('a PIN left by an earlier install does not stop the first run', async () => {
  const device = testDevice()
  await setPin(device, '9999')
  await launch(device)
  await setUpBakery()
  await tap('Reports')
  expect(reports()).toBeOnTheScreen()

  await tap('Lock now')
  await unlock('9999')
  expect(text(/^Wrong PIN/)).toBeOnTheScreen()
})

test('erasing needs the typed word, and then leaves nothing', async () => {
  const { device } = await openRegister()
  await device.photos.write('latte.jpg', PHOTO_BYTES)
  await tap('Latte', 'Reports', 'Forgot the PIN?', 'Erase')
  expect(text('Type the word ERASE.')).toBeOnTheScreen()
  expect(device.photos.kept.size).toBe(1)

  await type('Type ERASE to confirm', 'ERASE')
  await tap('Erase')
  expect(device.photos.kept.size).toBe(0)
  expect(device.secrets.values.size).toBe(0)

  await setUpBakery()
  expect(text('Nothing to sell yet')).toBeOnTheScreen()
  expect(screen.queryByTestId('cart-total')).toBeNull()
})
