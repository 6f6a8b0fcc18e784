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
  return { status: 'taken', uri }
}

export const camera: Camera = {
  async take(source, maxWidth) {
    if (source === 'library') {
      return uprightJpeg(await launchImageLibraryAsync(), maxWidth)
    }
    const { granted } = await requestCameraPermissionsAsync()
    if (!granted) return { status: 'denied' }
    return uprightJpeg(await launchCameraAsync(), maxWidth)
  },

  async recover(maxWidth) {
    const result = await getPendingResultAsync()
    return result && 'assets' in result
      ? uprightJpeg(result, maxWidth)
      : { status: 'cancelled' }
  },

  openSettings: () => Linking.openSettings(),
}
