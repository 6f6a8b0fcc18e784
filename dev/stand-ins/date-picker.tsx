import type { DatePickerProps } from '@/ports/date-picker.port'
import { dayjs } from '@/utils/dayjs'

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
}

export function DatePicker({ label, mode, value, onChange }: DatePickerProps) {
  const { type, format } = INPUTS[mode]
  return (
    <input
      aria-label={label}
      className="box-border min-h-12 min-w-0 rounded-lg border border-solid border-outline bg-card px-2 font-normal text-sm text-ink"
      style={{ colorScheme: 'light dark' }}
      type={type}
      required
      min={dayjs('1970-01-01').format(format)}
      max={dayjs('2999-12-31').format(format)}
      defaultValue={dayjs(value).format(format)}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(dayjs(target.value).valueOf())
      }}
      onBlur={({ target }) => {
        target.value = dayjs(value).format(format)
      }}
    />
  )
}
