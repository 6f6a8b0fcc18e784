import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { Platform, useColorScheme, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { t } from '@/i18n'
import { feedback } from '@/lib/device/feedback'
import type { DatePickerProps } from '@/ports/date-picker.port'
import { formatDate, formatDateTime } from '@/utils/format-date'

function IosDatePicker({ label, mode, value, onChange }: DatePickerProps) {
  const themeVariant = useColorScheme() === 'dark' ? 'dark' : 'light'
  return (
    <View className="min-h-11 flex-row items-center">
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        themeVariant={themeVariant}
        value={new Date(value)}
        onValueChange={(_, date) => onChange(date.getTime())}
      />
    </View>
  )
}

const ask = (mode: 'date' | 'time', value: Date, then: (date: Date) => void) =>
  DateTimePickerAndroid.open({
    mode,
    value,
    onValueChange: (_, date) => then(date),
    onError: () => feedback.toast(t('common.pickerFailed'), 'error'),
  })

/** Android has no picker for both, so it asks for the date and then the time. */
function AndroidDatePicker({ label, mode, value, onChange }: DatePickerProps) {
  const shown = mode === 'date' ? formatDate(value) : formatDateTime(value)
  const finish = (date: Date) => onChange(date.getTime())
  const open = () =>
    ask('date', new Date(value), (date) =>
      mode === 'date' ? finish(date) : ask('time', date, finish),
    )
  return (
    <Button
      variant="outline"
      icon="calendar"
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={open}
    />
  )
}

export const DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker
