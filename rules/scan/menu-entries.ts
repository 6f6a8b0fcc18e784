import { mendAmounts } from '@/rules/scan/amounts'
import { COLUMN_BREAK } from '@/rules/scan/columns'
import { isPortion, startsWithCapital } from '@/rules/scan/menu-labels'
import { findPrices, type Price } from '@/rules/scan/menu-prices'
import { countLetters } from '@/rules/scan/text'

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
const SUPPLEMENT = /\+[ $]*$/
const MIN_BARE_PRICE_SHARE = 0.2

/** Splits a menu into entries, row by row, less any supplements ("+ $1"). */
export function readEntries(rows: string[]): MenuEntry[] {
  const parts = rows.flatMap((line, row) =>
    line.split(COLUMN_BREAK).map((written, column) => {
      const text = mendAmounts(written.replace(LEADER, '\t'))
      return { text, prices: findPrices(text), row, column }
    }),
  )
  // A menu keeps to one style, so bare numbers are prices if they are common.
  const prices = parts.flatMap((part) => part.prices)
  const doubtful = prices.filter((price) => price.isDoubtful)
  const trustsBareNumbers =
    doubtful.length > prices.length * MIN_BARE_PRICE_SHARE
  return parts.flatMap((part) =>
    joinPriceFirst(splitPart(part, trustsBareNumbers)),
  )
}

function splitPart(
  { text, prices, row, column }: Part,
  trustsBareNumbers: boolean,
): MenuEntry[] {
  const unpriced = (label: string) => ({ label, cents: null, row, column })
  const entries: MenuEntry[] = []
  let from = 0
  for (const { cents, start, end, isDoubtful } of prices) {
    if (isDoubtful && !trustsBareNumbers) continue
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
    .filter((cell) => countLetters(cell) >= 3)
}
