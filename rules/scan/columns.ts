import type { Box } from '@/rules/scan/boxes'

/**
 * Parts a row's columns of text. It is written for an empty column too, so a
 * price under its name can be traced up the page.
 */
export const COLUMN_BREAK = '\t\t'

const MAX_COLUMNS = 6
const MIN_COLUMN_ROWS = 3
// A title or a footnote may cross a gutter, so it need not be quite empty.
const GUTTER_SHARE = 0.25
const MIN_PHRASE_LETTERS = 7

/** A phrase's left edge, and how many phrases cover the page there. */
interface Rise {
  x: number
  depth: number
}

/** Where each column of text after the first begins, left to right. */
export function findColumnStarts(boxes: Box[]): number[] {
  const edges = boxes
    .filter(isPhrase)
    .flatMap(({ x, width }) => [
      { x: x - width / 2, step: 1 },
      { x: x + width / 2, step: -1 },
    ])
    .sort((a, b) => a.x - b.x)

  const columns: Rise[][] = []
  let rises: Rise[] = []
  let depth = 0
  let peak = 0
  let gutterDepth = Infinity
  for (const { x, step } of edges) {
    depth += step
    peak = Math.max(peak, depth)
    if (depth >= 2 * gutterDepth + MIN_COLUMN_ROWS) {
      rises = []
      columns.push(rises)
      peak = depth
      gutterDepth = Infinity
    } else if (peak >= MIN_COLUMN_ROWS && depth <= peak * GUTTER_SHARE) {
      gutterDepth = Math.min(gutterDepth, depth)
    }
    if (step > 0) rises.push({ x, depth })
  }
  return columns.slice(0, MAX_COLUMNS - 1).map(leftMargin)
}

// Where half of a column's rows have begun. Its first few may be headings that
// reach over the prices of the column before.
function leftMargin(rises: Rise[]): number {
  const peak = rises.reduce((most, { depth }) => Math.max(most, depth), 0)
  return rises.find(({ depth }) => depth >= peak / 2)?.x ?? 0
}

// A stack of prices or sizes belongs to the names on its left.
function isPhrase({ text }: Box): boolean {
  const beforeAnyPrice = text.split(/\$|\d[.,]\d/, 1)[0] ?? ''
  return beforeAnyPrice.replace(/[^a-z]/gi, '').length >= MIN_PHRASE_LETTERS
}
