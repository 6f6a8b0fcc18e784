import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { toast } from 'burnt'
import { loadAsync } from 'expo-font'

import { FONTS } from '@/constants/fonts.constant'
import { DatePicker } from '@/lib/device/date-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}))

const { open } = DateTimePickerAndroid
const onChange = jest.fn()

const NEW_DAY = new Date('2027-01-09T09:00')
const NEW_TIME = new Date('2027-01-09T14:30')

function openPicker(mode) {
  const value = new Date('2027-01-05T09:00').getTime()
  render(
    <DatePicker label="Pickup" mode={mode} value={value} onChange={onChange} />,
  )
  fireEvent.press(screen.getByRole('button', { name: /^Pickup, Jan 5, 2027/ }))
}

const dialog = () => open.mock.lastCall[0]
const choose = (date) => dialog().onValueChange({}, date)

/** With no `onDismiss`, the library reports Cancel to `onChange`. */
function cancel() {
  const { onDismiss, onChange: fallback, value } = dialog()
  const report = onDismiss ?? fallback
  report?.({ type: 'dismissed' }, value)
}

beforeAll(() => loadAsync(FONTS))

beforeEach(() => jest.clearAllMocks())

test('it asks for the date, and then for the time on that date', () => {
  openPicker('datetime')
  expect(dialog().mode).toBe('date')
  choose(NEW_DAY)
  expect(dialog()).toMatchObject({ mode: 'time', value: NEW_DAY })
  choose(NEW_TIME)
  expect(onChange.mock.calls).toEqual([[NEW_TIME.getTime()]])
})

test('a date alone takes one step', () => {
  openPicker('date')
  choose(NEW_DAY)
  expect(onChange.mock.calls).toEqual([[NEW_DAY.getTime()]])
  expect(open).toHaveBeenCalledTimes(1)
})

test('cancelling at the date changes nothing, and asks no more', () => {
  openPicker('datetime')
  cancel()
  expect(onChange).not.toHaveBeenCalled()
  expect(open).toHaveBeenCalledTimes(1)
})

test('cancelling at the time drops the date too', () => {
  openPicker('datetime')
  choose(NEW_DAY)
  cancel()
  expect(onChange).not.toHaveBeenCalled()
})

test('a picker that fails to open says so', () => {
  openPicker('date')
  dialog().onError(new Error('No activity'))
  expect(toast.mock.lastCall[0].title).toBe('The date picker didn’t open.')
})
