import type { Ocr } from '@/ports/ocr.port'

const OCR_TIMEOUT_MS = 30_000

/** The photo's printed rows. None when the recognizer fails or hangs. */
export async function readPhoto(ocr: Ocr, photoUri: string) {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(reject, OCR_TIMEOUT_MS)
  })
  try {
    const { lines } = await Promise.race([ocr.recognizeText(photoUri), timeout])
    return lines
  } catch {
    return []
  } finally {
    clearTimeout(timer)
  }
}
