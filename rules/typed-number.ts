// Typed text becomes an integer without ever being a fraction, so no figure
// depends on floating point.

export type Reading = number | 'empty' | 'notANumber' | 'tooPrecise'

const DECIMAL = /^([-−–]?)(\d*)[.,]?(\d*)$/
const GROUPED = /^([-−–]?[1-9]\d{0,2}(?:[, ]\d{3})+)(\.\d*)?$/
const GROUPED_WITH_COMMA_CENTS = /^([-−–]?[1-9]\d{0,2}(?:[. ]\d{3})+)(,\d\d?)$/

function withoutGrouping(text: string) {
  const [, whole, fraction = ''] =
    GROUPED.exec(text) ?? GROUPED_WITH_COMMA_CENTS.exec(text) ?? []
  return whole ? whole.replace(/[,. ]/g, '') + fraction : text
}

function readScaled(text: string, places: number): Reading {
  if (text === '') return 'empty'
  const [, minus, whole = '', fraction = ''] = DECIMAL.exec(text) ?? []
  if (whole + fraction === '') return 'notANumber'
  if (fraction.length > places) return 'tooPrecise'
  const size = Number(whole + fraction.padEnd(places, '0'))
  return minus ? 0 - size : size
}

const bare = (text: string, unit: RegExp) =>
  text.normalize('NFKC').trim().replace(unit, '').trim()

/** Dollars, as cents. A comma before three digits groups thousands. */
export const readMoney = (text: string) =>
  readScaled(withoutGrouping(bare(text, /^(us)?\$|^usd|(\$|usd)$/gi)), 2)

/** A percentage, as thousandths. A comma is always the decimal mark. */
export const readRate = (text: string) =>
  readScaled(bare(text, /^%|%$/).replace(/([.,]\d{3})0+$/, '$1'), 3)

export const readCount = (text: string) =>
  readScaled(withoutGrouping(bare(text, /[.,]00?$/)), 0)
