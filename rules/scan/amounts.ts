import { LIMITS } from '@/constants/limits.constant'

export interface Amount {
  /** Negative for a discount or a refund. */
  cents: number
  start: number
  end: number
}

const DOLLARS = String.raw`\d{1,3}(?:,\d{3})+|\d+`
// Not part of a longer number, a date, a time, a rate or a measure.
const STANDS_ALONE = String.raw`(?!\d|[.,:]\d\d| ?%| ?(?:[ap]m\b|oz\b|[il1]bs? ?@|kg ?@)|")`
const AMOUNT = new RegExp(
  String.raw`(?<!\d|\d[.,:])(?:(${DOLLARS})(?: ?\. ?|,)|(?<![a-z.])\.)(\d\d)${STANDS_ALONE}`,
  'gi',
)

/** Finds the amounts that are written with their cents, left to right. */
export function findAmounts(text: string): Amount[] {
  return [...text.matchAll(AMOUNT)].flatMap((match) => {
    const [written, dollars = '', fraction = ''] = match
    const cents = Number(dollars.replace(/,/g, '') + fraction)
    if (cents > LIMITS.cents) return []
    const start = match.index
    const end = start + written.length
    const isNegative = cents > 0 && hasMinus(text, start, end)
    return { cents: isNegative ? -cents : cents, start, end }
  })
}

/** Restores an amount's misread zeros or dollar sign, or its missing point. */
export function mendAmounts(text: string): string {
  return text
    .replace(/\b[\dO]{1,6}\.[\dO]{2}\b/gi, (word) => word.replace(/o/gi, '0'))
    .replace(/(^|\s)S(?=\d+\.\d\d)/g, '$1$$')
    .replace(/(\$\d{1,4})[ :](\d\d)(?= ?[A-Z]?(?:\t|$))/g, '$1.$2')
    .replace(/(\t\d{1,4}), (\d\d)$/, '$1.$2')
    .replace(/(total:?\s+\d{1,4})[ :-](\d\d)$/i, '$1.$2')
    .replace(/(total:?\s+\$\d{1,6})$/i, '$1.00')
}

// Tills print the sign before the amount, before its currency, or after it.
function hasMinus(text: string, start: number, end: number): boolean {
  const before = text.slice(Math.max(0, start - 3), start)
  return /(?:^|[^-])-\$?$|\$- $/.test(before) || text[end] === '-'
}
