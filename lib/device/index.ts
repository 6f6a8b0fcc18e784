import { camera } from '@/lib/device/camera'
import { crypto } from '@/lib/device/crypto'
import { databases } from '@/lib/device/databases'
import { DatePicker } from '@/lib/device/date-picker'
import { feedback } from '@/lib/device/feedback'
import { files } from '@/lib/device/files'
import { clipboard, sms } from '@/lib/device/messaging'
import { ocr } from '@/lib/device/ocr'
import { photos } from '@/lib/device/photos'
import { secrets } from '@/lib/device/secrets'
import type { Device } from '@/ports/device.port'

export const phone: Device = {
  camera,
  clipboard,
  clock: Date,
  crypto,
  databases,
  DatePicker,
  feedback,
  files,
  ocr,
  photos,
  secrets,
  sms,
}
