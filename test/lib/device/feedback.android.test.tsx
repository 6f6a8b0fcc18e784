import { ToastAndroid } from 'react-native'

import { feedback } from '@/lib/device/feedback'

jest.unmock('burnt')

jest.mock(
  'react-native/Libraries/Components/ToastAndroid/ToastAndroid',
  () => ({
    default: { showWithGravityAndOffset: jest.fn() },
  }),
)

/** android.widget.Toast.LENGTH_LONG */
const LENGTH_LONG = 1

test('an error reaches Android as a long toast', () => {
  const show = ToastAndroid.showWithGravityAndOffset
  feedback.toast('That wasn’t saved.', 'error')
  expect(show.mock.lastCall.slice(0, 2)).toEqual([
    'That wasn’t saved.',
    LENGTH_LONG,
  ])
})
