import type { Ocr } from '@/ports/ocr.port'

/** Reads the same lines in every photo. */
export class FixedOcr implements Ocr {
  lines: string[] = []

  async recognizeText() {
    return { lines: this.lines }
  }
}
