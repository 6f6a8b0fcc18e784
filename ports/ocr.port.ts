export interface Ocr {
  /** The printed rows, top to bottom, with a tab for each wide gap. */
  recognizeText(photoUri: string): Promise<{ lines: string[] }>
}
