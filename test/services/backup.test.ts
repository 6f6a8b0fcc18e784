import { openDatabase } from '@/repositories/database'
import { recordSale } from '@/repositories/sale.repository'
import { getSettings } from '@/repositories/settings.repository'
import { lineOfItem } from '@/rules/menu'
import {
  chooseBackup,
  makeBackup,
  restoreBackup,
} from '@/services/backup.service'
import { getPinState, verifyPin } from '@/services/pin.service'
import { eraseEverything } from '@/services/setup.service'
import { dumpTables } from '@/test/support/atomicity'
import { aSale } from '@/test/support/bakery'
import { cake, OLD_PIN, openBusyBakery } from '@/test/support/busy-bakery'

async function backUpAndErase() {
  const { db, device } = await openBusyBakery()
  const tables = await dumpTables(db)
  const photos = new Map(device.photos.kept)
  const pin = JSON.parse(await device.secrets.get('crumbtill.pin'))
  const backup = Buffer.from(
    device.databases.disk.get(await makeBackup(db, device)),
  )
  expect(await dumpTables(db)).toEqual(tables)

  await eraseEverything(db, device)
  return { device, backup, tables, photos, pin }
}

async function restore(device, bytes) {
  device.files.chosenUri = 'file:///chosen'
  device.databases.disk.set('file:///chosen', new Uint8Array(bytes))
  await restoreBackup({ uri: await chooseBackup(device), pin: '5555' }, device)
}

async function expectBlankPhone(device) {
  expect(await getSettings(await openDatabase(device))).toBeNull()
  expect(device.photos.kept.size).toBe(0)
  expect(await getPinState(device)).toEqual({ status: 'unreadable' })
}

test('a backup brings back every record and photo, under a new PIN', async () => {
  const { device, backup, tables, photos, pin } = await backUpAndErase()
  await expectBlankPhone(device)
  expect([backup.includes(pin.hash), backup.includes(pin.salt)]).toEqual([
    false,
    false,
  ])

  await restore(device, backup)
  const db = await openDatabase(device)
  expect(await dumpTables(db)).toEqual({
    ...tables,
    settings: [{ ...tables.settings[0], lastBackupAt: device.clock.now() }],
  })
  expect(device.photos.kept).toEqual(photos)
  expect(await verifyPin(device, OLD_PIN)).toBe(false)
  expect(await verifyPin(device, '5555')).toBe(true)
  expect((await recordSale(db, aSale([lineOfItem(cake)]))).sale.number).toBe(4)
})

test.each([
  ['cut off', (bytes) => bytes.subarray(0, -1), 'cut off'],
  ['empty', () => Buffer.alloc(0), 'isn’t a Crumbtill backup'],
  [
    'some other file',
    () => Buffer.alloc(9000, 'PK'),
    'isn’t a Crumbtill backup',
  ],
  [
    'another app’s database',
    (bytes) => bytes.fill(0, 68, 72),
    'isn’t a Crumbtill backup',
  ],
  ['from a newer version', (bytes) => bytes.fill(9, 63, 64), 'newer version'],
  ['damaged inside', (bytes) => bytes.fill(7, 20_000, 60_000), 'damaged'],
])(
  'a file that is %s is refused, and changes nothing',
  async (_, spoil, cause) => {
    const { device, backup } = await backUpAndErase()
    await expect(restore(device, spoil(backup))).rejects.toThrow(cause)
    await expectBlankPhone(device)
  },
)
