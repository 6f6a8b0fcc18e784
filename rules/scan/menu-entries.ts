import { mendAmounts } from '@/rules/scan/amounts'
import { COLUMN_BREAK } from '@/rules/scan/columns'
import { isNoise, isPortion, startsWithCapital } from '@/rules/scan/menu-labels'
import { findPrices, type Price, priceStyle } from '@/rules/scan/menu-prices'

/** Some words of a menu, with the price that follows them, if one does. */
export interface MenuEntry {
  label: string
  cents: number | null
  row: number
  column: number
}

/** One column's part of a row. */
interface Part {
  text: string
  prices: Price[]
  row: number
  column: number
}

const LEADER = /(?:[.·•_…-] ?){3,}|…|\|/g
// A row of dots is often read as letters: "Rye eee seeeses 8.00".
const MISREAD_LEADER = /\s(?:ee\b|[a-z]*eee)[a-z\s]*/g
const SUPPLEMENT = /\+[ $]*$/

/** Splits a menu into entries, row by row, less any supplements ("+ $1"). */
export function readEntries(rows: string[]): MenuEntry[] {
  const parts = rows.flatMap((line, row) =>
    line.split(COLUMN_BREAK).map((written, column) => {
      const text = mendAmounts(
        written.replace(LEADER, '\t').replace(MISREAD_LEADER, '\t'),
      )
      return { text, prices: findPrices(text), row, column }
    }),
  )
  const fitsStyle = priceStyle(parts.flatMap((part) => part.prices))
  return parts.flatMap((part) =>
    joinPriceFirst(
      splitPart({ ...part, prices: part.prices.filter(fitsStyle) }),
    ),
  )
}

function splitPart({ text, prices, row, column }: Part): MenuEntry[] {
  const unpriced = (label: string) => ({ label, cents: null, row, column })
  const entries: MenuEntry[] = []
  let from = 0
  for (const { cents, start, end } of prices) {
    const before = text.slice(from, start)
    const labels = readLabels(before)
    const label = labels.pop() ?? ''
    entries.push(...labels.map(unpriced))
    if (!SUPPLEMENT.test(before)) entries.push({ label, cents, row, column })
    from = end
  }
  return [...entries, ...readLabels(text.slice(from)).map(unpriced)]
}

// A price board may put the price first: "$3 Coffee".
function joinPriceFirst(entries: MenuEntry[]): MenuEntry[] {
  const [price, name, ...rest] = entries
  if (price?.label !== '' || name?.cents !== null) return entries
  if (isPortion(name.label) || !startsWithCapital(name.label)) return entries
  return [{ ...name, cents: price.cents }, ...rest]
}

function readLabels(text: string): string[] {
  return text
    .split('\t')
    .map((cell) => cell.replace(/\$/g, '').trim())
    .filter((cell) => !isNoise(cell))
}
