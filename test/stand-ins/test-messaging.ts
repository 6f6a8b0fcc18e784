import type { Clipboard, Sms } from '@/ports/messaging.port'

export class TestSms implements Sms {
  readonly composed: { phone: string; text: string }[] = []

  async isAvailable() {
    return true
  }

  async compose(phone: string, text: string) {
    this.composed.push({ phone, text })
    return 'unknown' as const
  }
}

export class TestClipboard implements Clipboard {
  text = ''

  async copy(text: string) {
    this.text = text
  }
}
