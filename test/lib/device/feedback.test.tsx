import { toast } from 'burnt'
import { impactAsync } from 'expo-haptics'

import { feedback } from '@/lib/device/feedback'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}))

test('a toast has its whole meaning in the title', () => {
  feedback.toast('That wasn’t saved.', 'error')
  expect(toast).toHaveBeenCalledWith({
    title: 'That wasn’t saved.',
    preset: 'error',
    duration: expect.any(Number),
  })
})

test('a haptic that the device refuses is no error', () => {
  impactAsync.mockRejectedValue(new Error('No vibrator'))
  expect(feedback.haptic('tap')).toBeUndefined()
  expect(impactAsync).toHaveBeenCalledWith('light')
})
