import type { Scale } from '@/dev/sample/bakery'
import { inTurn } from '@/dev/sample/dice'
import { dayKeyOf, periodOf } from '@/rules/period'
import type { DayKey, Period } from '@/types/period.type'
import { dayjs } from '@/utils/dayjs'

export const HOUR = 3_600_000

const OPENING_HOUR = 7
const CLOSING_HOUR = 17

/** From Sunday, against an average day. */
const WEEKDAY_TRADE = [1.18, 0.8, 0.86, 0.92, 0.96, 1.06, 1.22]
const LUCK = [1, 1.04, 0.97, 1.02, 0.95, 1.03, 0.99, 1.04, 0.96, 1.02, 0.98]

// However early it is, today has something to show.
const SHORTEST_DAY = 2 * HOUR
const LEAST_TRADE = 0.4

export interface TradingDay extends Period {
  key: DayKey
  /** Counts from 1, on the first day of the sample. */
  serial: number
  daysAgo: number
  /** Sunday is 0. */
  weekday: number
  opensAt: number
  /** Never after now. */
  sellsUntil: number
  saleCount: number
}

/** A local hour, some days after an instant or, if negative, before it. */
export const hourOn = (from: number, days: number, hour: number) =>
  dayjs(from).add(days, 'day').startOf('day').hour(hour).valueOf()

function tradingDay(scale: Scale, serial: number, now: number): TradingDay {
  const daysAgo = scale.days - serial
  const opening = hourOn(now, -daysAgo, OPENING_HOUR)
  const closing = hourOn(now, -daysAgo, CLOSING_HOUR)
  const period = periodOf('day', opening)
  const weekday = dayjs(opening).day()

  const sellsUntil = Math.min(closing, now)
  const early = Math.max(period.start, sellsUntil - SHORTEST_DAY)
  const elapsed = (sellsUntil - opening) / (closing - opening)
  const trade =
    inTurn(WEEKDAY_TRADE, weekday) *
    inTurn(LUCK, serial) *
    Math.max(elapsed, LEAST_TRADE)

  return {
    ...period,
    key: dayKeyOf(opening),
    serial,
    daysAgo,
    weekday,
    opensAt: Math.min(opening, early),
    sellsUntil,
    saleCount: Math.round(scale.salesPerDay * trade),
  }
}

/** Oldest first, ending with today. */
export const tradingDays = (scale: Scale, now: number) =>
  Array.from({ length: scale.days }, (_, index) =>
    tradingDay(scale, index + 1, now),
  )
