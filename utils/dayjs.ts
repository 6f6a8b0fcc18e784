import dayjs from 'dayjs'
import isoWeek from 'dayjs/plugin/isoWeek'

// Without this plugin, startOf('isoWeek') silently changes nothing.
dayjs.extend(isoWeek)

export { dayjs }
