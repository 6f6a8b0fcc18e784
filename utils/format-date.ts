import { t } from '@/i18n'
import type { DayKey, Period, PeriodKind } from '@/types/period.type'
import { dayjs } from '@/utils/dayjs'

/** "9:41 AM" */
export const formatTime = (at: number) => dayjs(at).format('h:mm A')

/** "Jan 7, 2027" */
export const formatDate = (at: number | DayKey) =>
  dayjs(at).format('MMM D, YYYY')

export const formatDateTime = (at: number) =>
  `${formatDate(at)}, ${formatTime(at)}`

/** "Today" or "Sat, Jan 9", with the year when it is not this one. */
export function formatDay(at: number | DayKey, todayKey: DayKey) {
  const day = dayjs(at)
  const today = dayjs(todayKey)
  if (day.isSame(today, 'day')) return t('common.today')
  if (day.isSame(today.add(1, 'day'), 'day')) return t('common.tomorrow')
  if (day.isSame(today.add(-1, 'day'), 'day')) return t('common.yesterday')
  return day.format(day.isSame(today, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY')
}

/** "Today, 9:41 AM" */
export const formatMoment = (at: number, today: DayKey) =>
  `${formatDay(at, today)}, ${formatTime(at)}`

export function formatPeriod(
  kind: PeriodKind,
  { start, end }: Period,
  today: DayKey,
) {
  if (kind === 'day') return formatDay(start, today)
  if (kind === 'month') return dayjs(start).format('MMMM YYYY')
  return `${dayjs(start).format('MMM D')} – ${formatDate(end - 1)}`
}
