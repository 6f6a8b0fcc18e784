import { setStringAsync } from 'expo-clipboard'
import { isAvailableAsync, sendSMSAsync } from 'expo-sms'

import type { Clipboard, Sms } from '@/ports/messaging.port'

export const sms: Sms = {
  isAvailable: () => isAvailableAsync(),
  compose: async (phone, text) => (await sendSMSAsync(phone, text)).result,
}

export const clipboard: Clipboard = {
  async copy(text) {
    await setStringAsync(text)
  },
}
