import { PHOTO_BYTES } from '@/test/stand-ins/test-camera'
import {
  button,
  cartTotal,
  field,
  openRegister,
  relaunch,
  rowsOf,
  tap,
  text,
  type,
  unlock,
  wait,
} from '@/test/support/phone-app'

async function startReceiptScan() {
  const phone = await openRegister()
  await tap('More', 'Purchases')
  await unlock()
  await tap('Scan receipt')
  return phone
}

test('a denied camera offers the library, Settings and manual entry', async () => {
  const { device } = await startReceiptScan()
  device.camera.isAllowed = false
  device.ocr.lines = ['MILL SUPPLY', '01/04/2027', 'TOTAL\t42.50']
  await tap('Take a photo')
  expect(text(/isn’t allowed to use the camera/)).toBeOnTheScreen()
  expect(button('Enter manually')).toBeOnTheScreen()

  await tap('Allow the camera in Settings')
  expect(device.camera.hasOpenedSettings).toBe(true)

  await tap('Choose from library')
  expect(field('Total')).toHaveDisplayValue('42.50')
})

test.each([
  [
    'throws',
    () => {
      throw new Error('The module is not linked')
    },
  ],
  ['hangs', () => new Promise(() => {})],
  ['finds nothing', async () => ({ lines: [] })],
])(
  'when the recognizer %s, the receipt is typed and its photo kept',
  async (_, recognizeText) => {
    const { device, db } = await startReceiptScan()
    device.ocr.recognizeText = recognizeText
    await tap('Take a photo')
    await wait(30_000)
    expect(text(/^Nothing could be read/)).toBeOnTheScreen()

    await type('Vendor', 'Mill Supply')
    await type('Total', '42.50')
    await tap('Set the date', 'Save purchase')
    const [{ totalCents, photoName }] = await rowsOf(db, 'purchases')
    expect(totalCents).toBe(4250)
    expect(await device.photos.read(photoName)).toEqual(PHOTO_BYTES)
  },
)

test('killed behind the camera, the form returns once, behind the PIN, with its photo', async () => {
  const { device } = await openRegister()
  await tap('Menu')
  await unlock()
  await tap('New item')
  await type('Name', 'Rye')
  await type('Price', '9')
  device.camera.staysOpen = true
  await tap('Add a photo', 'Take a photo')

  await relaunch(device)
  expect(field('Name')).not.toBeOnTheScreen()
  await unlock()
  expect(field('Name')).toHaveDisplayValue('Rye')
  await tap('Save item')
  expect([...device.photos.kept.values()]).toEqual([PHOTO_BYTES])

  await relaunch(device)
  expect(cartTotal()).toBeOnTheScreen()
})
