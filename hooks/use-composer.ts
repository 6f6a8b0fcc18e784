import { t } from '@/i18n'
import { useDevice } from '@/providers/device-provider'

export function useComposer() {
  const { sms, clipboard, feedback } = useDevice()

  /** False when this phone has no composer, or it would not open. */
  async function compose(phone: string, text: string) {
    try {
      if (!(await sms.isAvailable())) return false
      const result = await sms.compose(phone, text)
      if (result === 'sent') feedback.toast(t('message.sent'), 'done')
      return true
    } catch {
      return false
    }
  }

  const copy = (text: string) =>
    void clipboard.copy(text).then(
      () => feedback.toast(t('message.copied'), 'done'),
      () => feedback.toast(t('message.copyFailed'), 'error'),
    )

  return { compose, copy }
}
