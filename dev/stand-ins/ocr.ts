import { createWorker, OEM, PSM, type Line, type Word } from 'tesseract.js'

import { buildRows } from '@/rules/scan/rows'
import type { TextFragment } from '@/types/scan.type'

/** A gap wider than this many line heights parts a label from its price. */
const WIDE_GAP = 1.2

function fragmentOf(words: Word[]): TextFragment {
  const edges = (side: keyof Word['bbox']) =>
    words.map(({ bbox }) => bbox[side])
  const left = Math.min(...edges('x0'))
  const top = Math.min(...edges('y0'))
  const width = Math.max(...edges('x1')) - left
  const height = Math.max(...edges('y1')) - top
  const text = words.map((word) => word.text).join(' ')
  return { text, frame: { left, top, width, height } }
}

/** Cuts a line at its wide gaps, as ML Kit does. */
function fragmentsOf({ words, bbox }: Line) {
  const runs: Word[][] = []
  let end = -Infinity
  for (const word of words) {
    if (word.bbox.x0 - end > WIDE_GAP * (bbox.y1 - bbox.y0)) runs.push([])
    runs.at(-1)?.push(word)
    end = word.bbox.x1
  }
  return runs.map(fragmentOf)
}

export async function recognizeText(photoUri: string) {
  const served = `${location.origin}/ocr`
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${served}/worker.min.js`,
    corePath: `${served}/tesseract-core-simd-lstm.wasm.js`,
    langPath: served,
  })
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
      debug_file: '/dev/null',
    })
    const { data } = await worker.recognize(photoUri, {}, { blocks: true })
    const lines = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
    return { lines: buildRows(lines.flatMap(fragmentsOf)) }
  } finally {
    await worker.terminate()
  }
}
