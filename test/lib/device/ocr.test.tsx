import TextRecognition from '@react-native-ml-kit/text-recognition'
import { File, Paths } from 'expo-file-system'

import { ocr } from '@/lib/device/ocr'

const photo = new File(Paths.cache, 'receipt.jpg')
const recognize = jest.spyOn(TextRecognition, 'recognize')

const blockAt = (left, top, text) => ({
  lines: [{ text, frame: { left, top, width: 100, height: 20 } }],
})

beforeAll(() => photo.create())

beforeEach(() => recognize.mockClear())

test('labels and prices that arrive apart are put back in rows', async () => {
  recognize.mockResolvedValueOnce({
    blocks: [
      blockAt(400, 40, '12.50'),
      { lines: [{ text: 'No frame' }] },
      blockAt(0, 0, 'Flour'),
      blockAt(0, 40, 'Total'),
      blockAt(400, 0, '11.00'),
    ],
  })
  expect(await ocr.recognizeText(photo.uri)).toEqual({
    lines: ['Flour\t11.00', 'Total\t12.50', 'No frame'],
  })
})

test('a missing photo never reaches the native recognizer', async () => {
  const { uri } = new File(Paths.cache, 'gone.jpg')
  await expect(ocr.recognizeText(uri)).rejects.toThrow('missing')
  expect(recognize).not.toHaveBeenCalled()
})

test('it rejects when the native module is not in the build', async () => {
  await expect(ocr.recognizeText(photo.uri)).rejects.toThrow(/linked/)
})
