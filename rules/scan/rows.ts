import {
  areSideBySide,
  type Box,
  driftBetween,
  gapBetween,
  meanHeight,
  toBox,
} from '@/rules/scan/boxes'
import { COLUMN_BREAK, findColumnStarts } from '@/rules/scan/columns'
import { straighten } from '@/rules/scan/tilt'
import type { TextFragment } from '@/types/scan.type'

// Distances are in text heights, so that they hold at any size of photo.
const MAX_DRIFT = 0.6
const WIDE_GAP = 1

// These two keep the work linear on a page crowded with fragments.
const NEIGHBOURS_TRIED = 16
const MAX_ROW_FRAGMENTS = 64

interface Link {
  upper: Box
  lower: Box
  drift: number
}

/**
 * Rebuilds the printed rows, top to bottom. A row spans the page, with a tab
 * for each wide gap and two for each column of text that it passes. Fragments
 * without geometry follow, one to a row.
 */
export function buildRows(fragments: readonly TextFragment[]): string[] {
  const boxes: Box[] = []
  const unplaced: string[] = []
  for (const fragment of fragments) {
    const text = fragment.text.replace(/\s+/g, ' ').trim()
    if (text === '') continue
    const box = toBox({ ...fragment, text })
    if (box) boxes.push(box)
    else unplaced.push(text)
  }
  const level = straighten(boxes)
  const columnStarts = findColumnStarts(level)
  const rows = groupIntoRows(level).map((row) => writeRow(row, columnStarts))
  return [...rows, ...unplaced]
}

// The best aligned pairs join first, so a price that lies between two rows
// goes to the one that is still without a price.
function groupIntoRows(boxes: Box[]): Box[][] {
  const downThePage = [...boxes].sort((a, b) => a.y - b.y)
  const rowOf = new Map(downThePage.map((box) => [box, [box]]))
  const links = findLinks(downThePage).sort((a, b) => a.drift - b.drift)
  for (const { upper, lower } of links) {
    const first = rowOf.get(upper) ?? []
    const second = rowOf.get(lower) ?? []
    if (first === second || !canShareRow(first, second)) continue
    const row = [...first, ...second]
    for (const box of row) rowOf.set(box, row)
  }
  return [...new Set(rowOf.values())]
}

function findLinks(downThePage: Box[]): Link[] {
  return downThePage.flatMap((upper, index) =>
    downThePage
      .slice(index + 1, index + 1 + NEIGHBOURS_TRIED)
      .map((lower) => ({ upper, lower, drift: driftBetween(upper, lower) }))
      .filter(({ drift }) => drift <= MAX_DRIFT),
  )
}

function canShareRow(first: Box[], second: Box[]): boolean {
  return (
    first.length + second.length <= MAX_ROW_FRAGMENTS &&
    first.every((a) => second.every((b) => areSideBySide(a, b)))
  )
}

function writeRow(row: Box[], columnStarts: number[]): string {
  const columns: Box[][] = [[], ...columnStarts.map(() => [])]
  for (const box of [...row].sort((a, b) => a.x - b.x)) {
    columns[columnStarts.filter((start) => start < box.x).length]?.push(box)
  }
  return columns.map(writeColumn).join(COLUMN_BREAK).trimEnd()
}

function writeColumn(across: Box[]): string {
  return across
    .map((box, index) => separator(across[index - 1], box) + box.text)
    .join('')
}

function separator(left: Box | undefined, right: Box): string {
  if (!left) return ''
  const isWide = gapBetween(left, right) > WIDE_GAP * meanHeight(left, right)
  return isWide ? '\t' : ' '
}
