// Expo's runtime is what loads the bundle behind an `import()`.
import 'expo'

import { browserDatabases } from '@/dev/stand-ins/databases'
import { DatePicker } from '@/dev/stand-ins/date-picker'
import { files } from '@/dev/stand-ins/files'
import { browserPhotos } from '@/dev/stand-ins/photos'
import { browserSecrets } from '@/dev/stand-ins/secrets'
import { sms } from '@/dev/stand-ins/sms'
import { camera } from '@/lib/device/camera'
import { crypto } from '@/lib/device/crypto'
import { feedback } from '@/lib/device/feedback'
import { clipboard } from '@/lib/device/messaging'
import type { Device } from '@/ports/device.port'

/**
 * The phone's own adapters where they work in a browser, and stand-ins for the
 * rest. Each bakery keeps its data apart under its name.
 */
export const browserDevice = async (bakery: string): Promise<Device> => ({
  camera,
  clipboard,
  clock: Date,
  crypto,
  feedback,

  databases: browserDatabases(bakery),
  DatePicker,
  files,
  ocr: {
    recognizeText: async (photoUri) =>
      (await import('@/dev/stand-ins/ocr')).recognizeText(photoUri),
  },
  photos: await browserPhotos(bakery),
  secrets: browserSecrets(bakery),
  sms,
})
