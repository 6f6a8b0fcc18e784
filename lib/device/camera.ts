import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker'
import { Linking } from 'react-native'

import type { Camera, PhotoResult } from '@/ports/camera.port'

const JPEG = { format: SaveFormat.JPEG, compress: 0.85 }

/** Encoding it afresh turns HEIC into JPEG, applies EXIF rotation and drops GPS tags. */
async function uprightJpeg(
  { assets }: ImagePickerResult,
  maxWidth: number,
): Promise<PhotoResult> {
  if (!assets?.[0]) return { status: 'cancelled' }
  const context = ImageManipulator.manipulate(assets[0].uri)
  const whole = await context.renderAsync()
  const sized =
    whole.width > maxWidth
      ? await context.resize({ width: maxWidth }).renderAsync()
      : whole
  const { uri } = await sized.saveAsync(JPEG)
  // A decoded photo takes 50 MB or more, and the recognizer needs room next.
  for (const held of new Set([context, whole, sized])) held.release()
  return { status: 'taken', uri }
}

/** Null when the camera is not allowed. */
async function launchCamera() {
  const { granted } = await requestCameraPermissionsAsync()
  if (!granted) return null
  // Android 7 to 9 also ask for storage, and only as the camera opens.
  return launchCameraAsync().catch((error: Error & { code?: string }) => {
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null
    throw error
  })
}

export const camera: Camera = {
  async take(source, maxWidth) {
    const launch = source === 'camera' ? launchCamera : launchImageLibraryAsync
    const result = await launch()
    return result ? uprightJpeg(result, maxWidth) : { status: 'denied' }
  },

  async recover(maxWidth) {
    const result = await getPendingResultAsync()
    return result && 'assets' in result
      ? uprightJpeg(result, maxWidth)
      : { status: 'cancelled' }
  },

  openSettings: () => Linking.openSettings(),
}
