import { t } from '@/i18n'
import type { Device } from '@/ports/device.port'
import { DATABASE_NAME, type Database } from '@/repositories/database'
import { createSettings } from '@/repositories/settings.repository'
import { SCRATCH_DATABASE } from '@/services/backup.service'
import { removePin, setPin } from '@/services/pin.service'
import type { Settings } from '@/types/settings.type'

type Setup = Pick<Settings, 'businessName' | 'taxRate'> & { pin: string }

/** The PIN goes first, since the settings are what ends the first run. */
export async function setUp(
  db: Database,
  { businessName, taxRate, pin }: Setup,
  device: Device,
) {
  await setPin(device, pin)
  const receiptFooter = t('receipt.defaultFooter')
  await createSettings(db, { businessName, taxRate, receiptFooter })
}

/** The PIN goes last, so that an erase cut short leaves no data unguarded. */
export async function eraseEverything(db: Database, device: Device) {
  await db.close()
  await device.databases.remove(SCRATCH_DATABASE)
  await device.databases.remove(DATABASE_NAME)
  await device.photos.removeAll()
  await device.files.clear()
  await removePin(device)
}
