import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PromptDialog } from '@/components/form/prompt-dialog'
import { Dialog } from '@/components/ui/dialog'
import { Text } from '@/components/ui/text'
import { useComposer } from '@/hooks/use-composer'
import { readPhone } from '@/rules/phone'
import { phoneField } from '@/schemas/field.schema'

interface Message {
  title: string
  text: string
  /** As it was typed, so it may be blank or wrong. */
  phone: string
  onNewPhone?: (phone: string) => void
}

/** Texts a message, asking for a number or offering a copy when it has to. */
export function useMessenger({ title, text, phone, onNewPhone }: Message) {
  const { t } = useTranslation()
  const composer = useComposer()
  const [step, setStep] = useState<'phone' | 'copy' | null>(null)
  const close = () => setStep(null)
  const askForPhone = () => setStep('phone')

  // The dialog stays until the composer is done: iOS can lose a composer that
  // opens while a dialog closes.
  const compose = (to: string) =>
    void composer
      .compose(to, text)
      .then((opened) => setStep(opened ? null : 'copy'))

  function send() {
    const known = readPhone(phone)
    if (known) compose(known)
    else askForPhone()
  }

  function copy() {
    close()
    composer.copy(text)
  }

  const dialogs = {
    phone: () => (
      <PromptDialog
        title={title}
        field={{ label: t('message.phone'), kind: 'phone' }}
        schema={phoneField}
        initialText={phone}
        action={{ label: t('message.open') }}
        onSubmit={(to) => {
          onNewPhone?.(to)
          compose(to)
        }}
        onClose={close}
      />
    ),
    copy: () => (
      <Dialog
        title={t('message.unavailable.title')}
        body={t('message.unavailable.body')}
        action={{ label: t('message.copy'), onPress: copy }}
        onClose={close}
      >
        <View className="rounded-xl bg-chip p-3">
          <Text>{text}</Text>
        </View>
      </Dialog>
    ),
  }

  return { send, askForPhone, copy, dialog: step && dialogs[step]() }
}
