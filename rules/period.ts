import type { DayKey, Period, PeriodKind, StepUnit } from '@/types/period.type'
import { dayjs } from '@/utils/dayjs'

export const ALL_TIME: Period = { start: 0, end: Date.UTC(9999, 0) }

/** The local day, Monday-start week or month around an instant or a date. */
export function periodOf(kind: PeriodKind, at: number | DayKey): Period {
  const start = dayjs(at).startOf(kind === 'week' ? 'isoWeek' : kind)
  return { start: start.valueOf(), end: start.add(1, kind).valueOf() }
}

/** From the start of the first day to the end of the last. */
export const spanOfDays = (
  first: number | DayKey,
  last: number | DayKey,
): Period => ({
  start: periodOf('day', first).start,
  end: periodOf('day', last).end,
})

export const isWithin = ({ start, end }: Period, at: number) =>
  at >= start && at < end

function stepUnitOf({ start, end }: Period): StepUnit {
  const days = dayjs(end).diff(start, 'day')
  if (days <= 1) return 'hour'
  if (days <= 62) return 'day'
  return days <= 3 * 366 ? 'month' : 'year'
}

/** Cuts a period into few enough calendar steps to chart. */
export function stepsOf(period: Period) {
  const unit = stepUnitOf(period)
  const steps: Period[] = []
  for (let start = period.start; start < period.end;) {
    // An hour is added as it stands, since 1 AM comes twice on one night.
    const from = unit === 'hour' ? dayjs(start) : dayjs(start).startOf(unit)
    const end = Math.min(from.add(1, unit).valueOf(), period.end)
    steps.push({ start, end })
    start = end
  }
  return { unit, steps }
}

export const dayKeyOf = (at: number): DayKey => dayjs(at).format('YYYY-MM-DD')
