import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PinInput, type PinInputHandle } from '@/components/pin/pin-input'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useVerifyPin } from '@/hooks/use-pin'
import { useZodForm } from '@/hooks/use-zod-form'
import { pinSchema } from '@/schemas/pin.schema'

export interface PinFormProps {
  submitLabel: string
  onVerified: () => void
}

export function PinForm({
  triesLeft,
  submitLabel,
  onVerified,
}: PinFormProps & { triesLeft: number }) {
  const { t } = useTranslation()
  const form = useZodForm(pinSchema, { pin: '' })
  const verify = useVerifyPin()
  const input = useRef<PinInputHandle>(null)
  const [hasMissed, setHasMissed] = useState(false)

  function answer(isRight: boolean) {
    if (isRight) return onVerified()
    setHasMissed(true)
    form.reset()
    input.current?.reject()
  }

  const submit = () =>
    void form.handleSubmit(({ pin }) => verify.run(pin, answer))()

  return (
    <>
      <PinInput
        ref={input}
        autoFocus
        control={form.control}
        name="pin"
        label={t('pin.label')}
        onSubmitEditing={submit}
      />
      <Banner
        tone="danger"
        message={
          verify.error ??
          (hasMissed ? t('pin.wrong', { count: triesLeft }) : null)
        }
      />
      <Button size="large" label={submitLabel} onPress={submit} />
    </>
  )
}
