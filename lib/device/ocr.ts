import TextRecognition from '@react-native-ml-kit/text-recognition'
import { File } from 'expo-file-system'

import type { Ocr } from '@/ports/ocr.port'
import { buildRows } from '@/rules/scan/rows'

export const ocr: Ocr = {
  async recognizeText(photoUri) {
    // On iOS a missing image is a native crash, which no catch would see.
    if (!new File(photoUri).exists) throw new Error('The photo is missing')
    const { blocks } = await TextRecognition.recognize(photoUri)
    return { lines: buildRows(blocks.flatMap((block) => block.lines)) }
  },
}
