import type { StepUnit } from '@/types/period.type'
import type { Report } from '@/types/report.type'
import { dayjs } from '@/utils/dayjs'

const MOST_GRID_LINES = 4
const FEWEST_HOURS = 8

/** Round amounts from zero to just over the tallest bar. */
export function gridLinesFor(maxCents: number) {
  const rough = Math.max(100, maxCents / MOST_GRID_LINES)
  const power = 10 ** Math.floor(Math.log10(rough))
  const step = power * ([1, 2, 5].find((times) => times * power >= rough) ?? 10)
  const length = Math.ceil(maxCents / step) + 1
  return Array.from({ length }, (_, index) => index * step)
}

/** A day is charted without the hours before its first sale and after its last. */
export function barsToDraw({ unit, bars }: Report['chart']) {
  if (unit !== 'hour') return bars
  const busy = bars.flatMap((bar, index) => (bar.saleCount > 0 ? [index] : []))
  const first = Math.min(...busy, bars.length - FEWEST_HOURS)
  return bars.slice(first, Math.max(...busy, first + FEWEST_HOURS - 1) + 1)
}

const LABELS = { hour: 'h A', day: 'MMM D', month: 'MMM ’YY', year: 'YYYY' }

export const labelOfBar = (start: number, unit: StepUnit, barCount: number) =>
  dayjs(start).format(unit === 'day' && barCount <= 7 ? 'ddd' : LABELS[unit])

/** 250000 → "$2.5k" */
export function labelOfAmount(cents: number) {
  const dollars = cents / 100
  if (dollars >= 1e6) return `$${dollars / 1e6}M`
  return dollars >= 1e3 ? `$${dollars / 1e3}k` : `$${dollars}`
}
