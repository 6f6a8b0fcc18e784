import { fireEvent, render, screen } from '@testing-library/react-native'

import { DatePicker } from '@/lib/device/date-picker'

test('one native control sets the date and the time', () => {
  const onChange = jest.fn()
  const value = new Date('2027-01-05T09:00').getTime()
  const timestamp = new Date('2027-01-09T14:30').getTime()
  render(
    <DatePicker
      label="Pickup"
      mode="datetime"
      value={value}
      onChange={onChange}
    />,
  )
  const picker = screen.getByLabelText('Pickup')
  expect(picker.props).toMatchObject({
    mode: 'datetime',
    date: value,
    themeVariant: 'light',
  })

  fireEvent(picker, 'change', { nativeEvent: { timestamp } })
  expect(onChange.mock.calls).toEqual([[timestamp]])
})
