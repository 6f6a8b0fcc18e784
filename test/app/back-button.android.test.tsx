import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Modal } from 'react-native'

import {
  button,
  field,
  openRegister,
  openSheet,
  tap,
  text,
  type,
  unlock,
  wait,
} from '@/test/support/phone-app'

/** An open Modal takes the button for itself, and the app's handlers never hear. */
async function pressBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .find(({ props }) => props.visible)
  if (modal) fireEvent(modal, 'requestClose')
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await wait(1_000)
}

test('Back on Customer Menu asks for the PIN, and Back again only cancels', async () => {
  await openRegister()
  await tap('More', 'Customer Menu', 'Open')
  await pressBack()
  expect(field('PIN')).toBeOnTheScreen()

  await pressBack()
  expect(field('PIN')).not.toBeOnTheScreen()
  expect(button('Leave Customer Menu')).toBeOnTheScreen()
})

test('Back closes an open sheet before it leaves the screen', async () => {
  await openRegister()
  await tap('More', 'Purchases')
  await unlock()
  await openSheet('Scan receipt')
  expect(button('Take a photo')).toBeOnTheScreen()

  await pressBack()
  expect(button('Take a photo')).not.toBeOnTheScreen()
  expect(button('Scan receipt')).toBeOnTheScreen()

  await pressBack()
  expect(button('Scan receipt')).not.toBeOnTheScreen()
})

test('Back asks before it drops unsaved changes', async () => {
  await openRegister()
  await tap('Pre-orders', 'New pre-order')
  await type('Customer name', 'Maria')
  await pressBack()
  await tap('Keep editing')
  expect(field('Customer name')).toHaveDisplayValue('Maria')

  await pressBack()
  await tap('Discard')
  expect(text('No open pre-orders')).toBeOnTheScreen()
})

test('Back does not leave Checkout while the sale is being saved', async () => {
  const { device } = await openRegister()
  await tap('Croissant', 'Charge', 'Card')
  let finishSaving
  const slowDisk = new Promise((resolve) => (finishSaving = resolve))
  device.databases.beforeStatement = () => slowDisk
  await tap('Complete')
  await pressBack()
  expect(button('Complete')).toBeOnTheScreen()

  finishSaving()
  await wait(1_000)
  expect(text(/^Sale #1 /)).toBeOnTheScreen()
})
