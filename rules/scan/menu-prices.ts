import { type Amount, findAmounts } from '@/rules/scan/amounts'

/**
 * Signed is "$4" or "75¢", and decimal is "4.50". A bare number is doubtful
 * when it comes close after a name: "Scone 4", but also "Combo 2".
 */
type PriceForm = 'signed' | 'decimal' | 'bare' | 'doubtful'

export interface Price extends Amount {
  form: PriceForm
}

// "$4", "75¢", "4.5" or "4", but no part of a range, a time or a longer number.
const SHORT_NUMBER =
  /(\$ ?)?(?<![\w.,:/#]|\d ?[-–] ?)(\d{1,3})(?:\.(\d))?(?![.,:]?\d)( ?¢|c\b)?/g
const SIGN = /\$ ?$/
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
const MIN_BARE_PRICE_SHARE = 0.2

/** Finds what may be prices in a text, left to right. */
export function findPrices(text: string): Price[] {
  // On a menu, a dash beside a price is a leader and not a minus.
  const amounts = findAmounts(text).map(({ cents, start, end }): Price => ({
    cents: Math.abs(cents),
    start,
    end,
    form: SIGN.test(text.slice(0, start)) ? 'signed' : 'decimal',
  }))

  const shortPrices = [...text.matchAll(SHORT_NUMBER)].flatMap(
    (match): Price | [] => {
      const [written, dollarSign, whole, tenths = '0', centSign] = match
      const price = {
        cents: Number(centSign ? whole : `${whole}${tenths}0`),
        start: match.index,
        end: match.index + written.length,
      }
      if (amounts.some((amount) => overlap(amount, price))) return []
      if (dollarSign || centSign) return { ...price, form: 'signed' }
      if (!couldBeBarePrice(text, price)) return []
      const isSetApart = SET_APART.test(text.slice(0, price.start))
      return {
        ...price,
        form: isSetApart && amounts.length === 0 ? 'bare' : 'doubtful',
      }
    },
  )

  return [...amounts, ...shortPrices]
    .filter(({ cents }) => cents > 0)
    .sort((a, b) => a.start - b.start)
}

/** A test of whether a price is written as the rest of the menu's are. */
export function priceStyle(prices: Price[]): (price: Price) => boolean {
  const written = (form: PriceForm) =>
    prices.filter((price) => price.form === form)
  const signed = written('signed')
  if (signed.length > prices.length / 2) {
    // A sign that is read as a digit turns "$3.00" into "53.00".
    const dearest = signed.reduce((most, { cents }) => Math.max(most, cents), 0)
    return ({ form, cents }) =>
      form === 'signed' || (form === 'decimal' && cents <= 2 * dearest)
  }
  const trustsBareNumbers =
    written('doubtful').length > prices.length * MIN_BARE_PRICE_SHARE
  return ({ form }) => trustsBareNumbers || form !== 'doubtful'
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
