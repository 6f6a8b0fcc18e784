export type PeriodKind = 'day' | 'week' | 'month'

/** Two instants in milliseconds. The end is not part of the period. */
export interface Period {
  start: number
  end: number
}

/** A local calendar date, as YYYY-MM-DD. */
export type DayKey = string

export type StepUnit = 'hour' | 'day' | 'month' | 'year'

/** Both days are part of the range. */
export interface DayRange {
  first: DayKey
  last: DayKey
}
