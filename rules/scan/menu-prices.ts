import { type Amount, findAmounts } from '@/rules/scan/amounts'

export interface Price extends Amount {
  /** A bare number close after a name: "Scone 4", but also "Combo 2". */
  isDoubtful: boolean
}

// "$4", "75¢", "4.5" or "4", but no part of a range, a time or a longer number.
const SHORT_NUMBER =
  /(\$ ?)?(?<![\w.,:/#]|\d ?[-–] ?)(\d{1,3})(?:\.(\d))?(?![.,:]?\d)( ?¢|c\b)?/g
const SET_APART = /(?:\t|\s[-–—/]) *$/
const COUNTED =
  /\b(?:serves|feeds|pick|choose|any|of|to|under|page|no|suite)\W*$/i
const TAG = String.raw`[ /(,]{0,2}\b(?:ea|each|doz|dozen|v|vg|gf|df)\b[.)]?`
const ENDS_CELL = new RegExp(
  String.raw`^[ .*+-]*(?:/ ?\d|(?:${TAG}){0,3}(?:\t|$))`,
  'i',
)
// A bare "449" is far more often calories, or 4.49 without its point.
const MAX_BARE_CENTS = 9_999

/** Finds what may be prices in a text, left to right. */
export function findPrices(text: string): Price[] {
  // On a menu, a dash beside a price is a leader and not a minus.
  const amounts = findAmounts(text).map(({ cents, start, end }) => ({
    cents: Math.abs(cents),
    start,
    end,
    isDoubtful: false,
  }))

  const shortPrices = [...text.matchAll(SHORT_NUMBER)].flatMap((match) => {
    const [written, dollarSign, whole, tenths = '0', centSign] = match
    const price = {
      cents: Number(centSign ? whole : `${whole}${tenths}0`),
      start: match.index,
      end: match.index + written.length,
    }
    if (amounts.some((amount) => overlap(amount, price))) return []
    if (dollarSign || centSign) return { ...price, isDoubtful: false }
    if (!couldBeBarePrice(text, price)) return []
    const isSetApart = SET_APART.test(text.slice(0, price.start))
    return { ...price, isDoubtful: amounts.length > 0 || !isSetApart }
  })

  return [...amounts, ...shortPrices]
    .filter(({ cents }) => cents > 0)
    .sort((a, b) => a.start - b.start)
}

function couldBeBarePrice(
  text: string,
  { cents, start, end }: Amount,
): boolean {
  return (
    cents <= MAX_BARE_CENTS &&
    ENDS_CELL.test(text.slice(end)) &&
    !COUNTED.test(text.slice(0, start))
  )
}

function overlap(a: Amount, b: Amount): boolean {
  return a.start < b.end && b.start < a.end
}
