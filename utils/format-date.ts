import { t } from '@/i18n'
import { dayjs } from '@/utils/dayjs'

/** "9:41 AM" */
export const formatTime = (at: number) => dayjs(at).format('h:mm A')

/** "Jan 7, 2027" */
export const formatDate = (at: number) => dayjs(at).format('MMM D, YYYY')

export const formatDateTime = (at: number) =>
  `${formatDate(at)}, ${formatTime(at)}`

/** "Today" or "Sat, Jan 9", with the year when it is not this one. */
export function formatDay(at: number, now: number) {
  const day = dayjs(at)
  const today = dayjs(now)
  if (day.isSame(today, 'day')) return t('common.today')
  if (day.isSame(today.add(1, 'day'), 'day')) return t('common.tomorrow')
  if (day.isSame(today.add(-1, 'day'), 'day')) return t('common.yesterday')
  return day.format(day.isSame(today, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY')
}
