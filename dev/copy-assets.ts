// Copies what the browser's stand-ins load from installed packages into
// dev/public, so that nothing comes from the internet.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'

import { samplePhotos } from '@/dev/sample/menu'

const OCR_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
]

function publicPath(folder: string, name: string) {
  mkdirSync(join(__dirname, 'public', folder), { recursive: true })
  return join(__dirname, 'public', folder, name)
}

for (const file of OCR_FILES) {
  copyFileSync(require.resolve(file), publicPath('ocr', basename(file)))
}

copyFileSync(
  join(__dirname, '../assets/logo.png'),
  publicPath('', 'favicon.ico'),
)

const { icons } = JSON.parse(
  readFileSync(
    require.resolve('@iconify-json/fluent-emoji-flat/icons.json'),
    'utf8',
  ),
) as { icons: Record<string, { body: string }> }

// The margin lets a picture be cropped like a photo.
for (const { icon } of samplePhotos('year')) {
  writeFileSync(
    publicPath('pictures', `${icon}.svg`),
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-18 -7 68 46" width="272" height="184">${icons[icon]?.body}</svg>`,
  )
}
