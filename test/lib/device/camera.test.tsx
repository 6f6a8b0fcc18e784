import { ImageManipulator } from 'expo-image-manipulator'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'

import { camera } from '@/lib/device/camera'

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/a.heic' }] }
const CANCELED = { canceled: true, assets: null }

const release = jest.fn()

/** The saved file's name tells its width and format. */
function givePhotoOfWidth(width) {
  const context = {
    release,
    resize(size) {
      width = size.width
      return context
    },
    async renderAsync() {
      const name = `${width}px`
      return {
        width,
        release,
        saveAsync: async ({ format }) => ({ uri: `${name}.${format}` }),
      }
    },
  }
  ImageManipulator.manipulate.mockReturnValue(context)
}

const codedError = (code) => Object.assign(new Error(code), { code })

beforeEach(() => {
  jest.clearAllMocks()
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  launchCameraAsync.mockResolvedValue(PICKED)
  launchImageLibraryAsync.mockResolvedValue(PICKED)
  givePhotoOfWidth(4032)
})

test('a large photo becomes a JPEG of the width asked for, and its memory is freed', async () => {
  expect(await camera.take('camera', 1600)).toEqual({
    status: 'taken',
    uri: '1600px.jpeg',
  })
  expect(release).toHaveBeenCalledTimes(3)
})

test('a small photo is encoded afresh, and not enlarged', async () => {
  givePhotoOfWidth(800)
  expect(await camera.take('library', 1600)).toEqual({
    status: 'taken',
    uri: '800px.jpeg',
  })
})

test('a denied camera is not launched, and the library still opens', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  expect(await camera.take('camera', 1600)).toEqual({ status: 'denied' })
  expect(launchCameraAsync).not.toHaveBeenCalled()
  expect(await camera.take('library', 1600)).toMatchObject({ status: 'taken' })
})

test('a permission refused as the camera opens counts as denied', async () => {
  launchCameraAsync.mockRejectedValue(
    codedError('ERR_USER_REJECTED_PERMISSIONS'),
  )
  expect(await camera.take('camera', 1600)).toEqual({ status: 'denied' })
})

test('having no camera app is a failure, not a denial', async () => {
  const error = codedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT')
  launchCameraAsync.mockRejectedValue(error)
  await expect(camera.take('camera', 1600)).rejects.toBe(error)
})

test.each([
  ['camera', launchCameraAsync],
  ['library', launchImageLibraryAsync],
])('backing out of the %s cancels', async (source, launch) => {
  launch.mockResolvedValue(CANCELED)
  expect(await camera.take(source, 1600)).toEqual({ status: 'cancelled' })
})

test.each([
  ['a photo', PICKED, { status: 'taken', uri: '1000px.jpeg' }],
  ['nothing', null, { status: 'cancelled' }],
  ['a cancellation', CANCELED, { status: 'cancelled' }],
  ['an error', { code: 'ERR_FAILED', message: '' }, { status: 'cancelled' }],
])('recovers when the picker kept %s', async (_, pending, result) => {
  getPendingResultAsync.mockResolvedValue(pending)
  expect(await camera.recover(1000)).toEqual(result)
})
