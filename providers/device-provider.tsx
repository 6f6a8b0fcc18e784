import type { Device } from '@/ports/device.port'
import { createRequiredContext } from '@/utils/required-context'

export const [DeviceProvider, useDevice] =
  createRequiredContext<Device>('DeviceProvider')
