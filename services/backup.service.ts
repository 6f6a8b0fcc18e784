import type { Device } from '@/ports/device.port'
import {
  isSound,
  packBackup,
  unpackBackup,
} from '@/repositories/backup.repository'
import {
  DATABASE_NAME,
  openDatabase,
  type Database,
} from '@/repositories/database'
import { SCHEMA_VERSION } from '@/repositories/migrations'
import { checkBackup, HEADER_LENGTH } from '@/rules/backup'
import { dayKeyOf } from '@/rules/period'
import { Refusal } from '@/rules/refusal'
import { setPin } from '@/services/pin.service'

/** Where a backup is put together, and taken apart. */
export const SCRATCH_DATABASE = 'scratch.db'

/** Makes one file of every record and photo, and gives its URI. */
export async function makeBackup(db: Database, device: Device) {
  await device.databases.remove(SCRATCH_DATABASE)
  try {
    await db.copyTo(SCRATCH_DATABASE)
    const copy = await openDatabase(device, SCRATCH_DATABASE)
    await packBackup(copy, device.photos).finally(() => copy.close())
    const fileName = `crumbtill-backup-${dayKeyOf(device.clock.now())}.db`
    return await device.databases.toFile(SCRATCH_DATABASE, fileName)
  } finally {
    await device.databases.remove(SCRATCH_DATABASE)
  }
}

/** Asks for a backup file, and gives its URI, or null if the user backs out. */
export async function chooseBackup({ files }: Device) {
  const file = await files.choose(HEADER_LENGTH)
  if (file) checkBackup(file, SCHEMA_VERSION)
  return file?.uri ?? null
}

function refuseAsDamaged(): never {
  throw new Refusal('backupDamaged')
}

/** Fills the empty database of a first run. The app has to launch again. */
export async function restoreBackup(
  { uri, pin }: { uri: string; pin: string },
  device: Device,
) {
  await device.databases.remove(SCRATCH_DATABASE)
  await device.databases.fromFile(uri, SCRATCH_DATABASE)
  const copy = await openDatabase(device, SCRATCH_DATABASE).catch(
    refuseAsDamaged,
  )
  try {
    if (!(await isSound(copy).catch(refuseAsDamaged))) refuseAsDamaged()
    await unpackBackup(copy, device.photos)
    await setPin(device, pin)
    // Last, and all or nothing: until it ends, this is still a first run.
    await copy.copyTo(DATABASE_NAME)
  } finally {
    await copy.close()
    await device.databases.remove(SCRATCH_DATABASE)
  }
}
