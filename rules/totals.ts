import { LIMITS } from '@/constants/limits.constant'
import { Refusal } from '@/rules/refusal'
import type { Line, Totals } from '@/types/line.type'
import { sumBy } from '@/utils/sum-by'

const RATE_SCALE = 100_000

/** Divides whole numbers that are not negative, rounding a half up. */
export function divideHalfUp(dividend: number, divisor: number) {
  const remainder = dividend % divisor
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0)
}

export const lineTotal = (line: Line) => line.unitPriceCents * line.qty

export const countUnits = (lines: readonly Line[]) =>
  sumBy(lines, (line) => line.qty)

/** Tax is rounded once, on the sum of the taxable lines. */
export function totalsOf(lines: readonly Line[], taxRate: number): Totals {
  const subtotalCents = sumBy(lines, lineTotal)
  const taxed = lines.filter((line) => line.taxable)
  const taxCents = divideHalfUp(sumBy(taxed, lineTotal) * taxRate, RATE_SCALE)
  const totalCents = subtotalCents + taxCents
  return { subtotalCents, taxRate, taxCents, totalCents }
}

export const isOverLimit = (totals: Totals) => totals.totalCents > LIMITS.cents

/** The totals of lines that are fit to be saved. */
export function checkedTotals(lines: readonly Line[], taxRate: number) {
  if (lines.length === 0) throw new Refusal('noLines')
  const totals = totalsOf(lines, taxRate)
  if (isOverLimit(totals)) throw new Refusal('totalTooLarge')
  return totals
}
