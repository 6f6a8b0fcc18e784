import { isAvailableAsync, sendSMSAsync } from 'expo-sms'

import { sms } from '@/lib/device/messaging'

jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(),
  sendSMSAsync: jest.fn(),
}))

test.each(['sent', 'cancelled', 'unknown'])(
  'a composer that answers %s is reported as just that',
  async (result) => {
    sendSMSAsync.mockResolvedValue({ result })
    expect(await sms.compose('+12125550123', 'Thanks')).toBe(result)
    expect(sendSMSAsync).toHaveBeenLastCalledWith('+12125550123', 'Thanks')
  },
)

test('a phone that cannot text says so, and composing there rejects', async () => {
  isAvailableAsync.mockResolvedValue(false)
  sendSMSAsync.mockRejectedValue(new Error('No messaging application'))
  expect(await sms.isAvailable()).toBe(false)
  await expect(sms.compose('+12125550123', 'Thanks')).rejects.toThrow(
    'No messaging application',
  )
})
