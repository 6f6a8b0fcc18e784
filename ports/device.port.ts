import type { ComponentType } from 'react'

import type { Camera } from '@/ports/camera.port'
import type { Clock } from '@/ports/clock.port'
import type { Cryptography } from '@/ports/crypto.port'
import type { DatabaseFiles } from '@/ports/database.port'
import type { DatePickerProps } from '@/ports/date-picker.port'
import type { Feedback } from '@/ports/feedback.port'
import type { Files } from '@/ports/files.port'
import type { Clipboard, Sms } from '@/ports/messaging.port'
import type { Ocr } from '@/ports/ocr.port'
import type { PhotoStore } from '@/ports/photos.port'
import type { SecretStore } from '@/ports/secrets.port'

/** Everything the app needs from outside. An entry point hands one in. */
export interface Device {
  camera: Camera
  clipboard: Clipboard
  clock: Clock
  crypto: Cryptography
  databases: DatabaseFiles
  DatePicker: ComponentType<DatePickerProps>
  feedback: Feedback
  files: Files
  ocr: Ocr
  photos: PhotoStore
  secrets: SecretStore
  sms: Sms
}
