import { type Amount, findAmounts, mendAmounts } from '@/rules/scan/amounts'
import { isPortion, startsWithCapital } from '@/rules/scan/menu-labels'
import { countLetters } from '@/rules/scan/text'

/** Some words of a menu, with the price that follows them, if one does. */
export interface MenuEntry {
  label: string
  cents: number | null
}

const LEADER = /(?:[.·•_…-] ?){3,}|…|\|/g
const SHORT_PRICE =
  /(\$ ?)?(?<![\w.,:/#]|\d ?[-–] ?)(\d{1,3})(?:\.(\d))?(?![.,:]?\d)( ?¢|c\b)?/g
const SET_APART = /(?:^|\t|\s[-–—/])\s*$/
const ENDS_CELL =
  /^[ .*+-]*(?:\t|$|\/ ?\d|(?:[ /(,]{0,2}\b(?:ea|each|doz|dozen|v|vg|gf|df)\b[.)]?){1,3}(?:\t|$))/i
const COUNTED =
  /\b(?:serves|feeds|pick|choose|any|of|to|under|page|no|suite)\W*$/i

/**
 * Splits one column's part of a row into entries. A plain number after a name
 * ("Scone 4") is a price only when `allowsBarePrices`: it may be "Combo 2".
 */
export function readEntries(
  part: string,
  allowsBarePrices: boolean,
): MenuEntry[] {
  const text = mendAmounts(part.replace(LEADER, '\t'))
  const entries: MenuEntry[] = []
  let from = 0
  for (const { cents, start, end } of findPrices(text, allowsBarePrices)) {
    const labels = readLabels(text.slice(from, start))
    const label = labels.pop() ?? ''
    // A dash before a price is a leader; a plus marks a supplement.
    const isSupplement = /\+[ $]*$/.test(text.slice(from, start))
    entries.push(...labels.map(unpriced), {
      label: isSupplement ? `add ${label}` : label,
      cents: Math.abs(cents),
    })
    from = end
  }
  return joinPriceFirst([
    ...entries,
    ...readLabels(text.slice(from)).map(unpriced),
  ])
}

// A price board may put the price first: "$3 Coffee".
function joinPriceFirst(entries: MenuEntry[]): MenuEntry[] {
  const [price, name, ...rest] = entries
  if (price?.label !== '' || name?.cents !== null) return entries
  if (isPortion(name.label) || !startsWithCapital(name.label)) return entries
  return [{ label: name.label, cents: price.cents }, ...rest]
}

function findPrices(text: string, allowsBarePrices: boolean): Amount[] {
  const amounts = findAmounts(text)
  const shortPrices = [...text.matchAll(SHORT_PRICE)].flatMap((match) => {
    const [written, dollarSign, whole, tenths = '0', centSign] = match
    const start = match.index
    const end = start + written.length
    if (centSign) return { cents: Number(whole), start, end }
    const cents = Number(`${whole}${tenths}0`)
    const before = text.slice(0, start)
    const isBarePrice =
      cents < 10_000 &&
      ENDS_CELL.test(text.slice(end)) &&
      !COUNTED.test(before) &&
      (allowsBarePrices ||
        (amounts.length === 0 && start > 0 && SET_APART.test(before)))
    return dollarSign || isBarePrice ? { cents, start, end } : []
  })
  return [
    ...amounts,
    ...shortPrices.filter(
      (price) => !amounts.some((amount) => overlap(amount, price)),
    ),
  ]
    .filter(({ cents }) => cents !== 0)
    .sort((a, b) => a.start - b.start)
}

function overlap(a: Amount, b: Amount): boolean {
  return a.start < b.end && b.start < a.end
}

function readLabels(text: string): string[] {
  return text
    .split('\t')
    .map((cell) => cell.replace(/\$/g, '').trim())
    .filter((cell) => countLetters(cell) >= 3)
}

function unpriced(label: string): MenuEntry {
  return { label, cents: null }
}
