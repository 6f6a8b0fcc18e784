import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Field, FieldError, type FieldProps } from '@/components/ui/field'
import type { DatePickerProps } from '@/ports/date-picker.port'
import { useDevice } from '@/providers/device-provider'
import { dayKeyOf, periodOf } from '@/rules/period'
import type { DayKey, DayRange } from '@/types/period.type'

export function DateField({
  mode,
  value,
  onChange,
  ...field
}: DatePickerProps & FieldProps) {
  const { DatePicker } = useDevice()
  return (
    <Field {...field}>
      <DatePicker
        label={field.label}
        mode={mode}
        value={value}
        onChange={onChange}
      />
    </Field>
  )
}

interface DayFieldProps extends FieldProps {
  value: DayKey
  onChange: (day: DayKey) => void
}

export function DayField({ value, onChange, ...field }: DayFieldProps) {
  return (
    <DateField
      {...field}
      mode="date"
      value={periodOf('day', value).start}
      onChange={(at) => onChange(dayKeyOf(at))}
    />
  )
}

interface DayRangeFieldsProps {
  range: DayRange
  onChange: (range: DayRange) => void
}

export function DayRangeFields({ range, onChange }: DayRangeFieldsProps) {
  const { t } = useTranslation()
  return (
    <View className="w-full max-w-2xl gap-1.5 self-center px-4 pb-2 pt-1">
      <View className="flex-row gap-3">
        {(['first', 'last'] as const).map((end) => (
          <DayField
            key={end}
            label={t(`common.range.${end}`)}
            className="flex-1"
            value={range[end]}
            onChange={(day) => onChange({ ...range, [end]: day })}
          />
        ))}
      </View>
      {range.last < range.first && (
        <FieldError error={t('common.range.backwards')} />
      )}
    </View>
  )
}
