import type { SampleSize } from '@/dev/sample/bakery'
import { SAMPLE_PIN } from '@/dev/sample/choice'
import { samplePhotos } from '@/dev/sample/menu'
import { seedSample } from '@/dev/sample/seed-sample'
import type { Device } from '@/ports/device.port'
import { DATABASE_NAME } from '@/repositories/database'
import { setPin } from '@/services/pin.service'

export async function installSample(device: Device, size: SampleSize) {
  await device.databases.remove(DATABASE_NAME)
  await Promise.all([
    seedSample(device.databases, size, device.clock.now()),
    setPin(device, SAMPLE_PIN),
    ...samplePhotos(size).map(({ icon, photoName }) =>
      device.photos.keep(`/pictures/${icon}.svg`, photoName),
    ),
  ])
}
