import { useEffect, useEffectEvent, useRef } from 'react'
import { useFormContext, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PinInput, type PinInputHandle } from '@/components/pin/pin-input'
import { Banner } from '@/components/ui/banner'
import { Section } from '@/components/ui/card'
import type { NewPinFields as Fields } from '@/schemas/pin.schema'

/** For a form whose schema extends `newPinSchema`. */
export function NewPinFields() {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<Fields>()
  const { errors, submitCount } = useFormState({ control })
  const first = useRef<PinInputHandle>(null)
  const again = useRef<PinInputHandle>(null)

  // Masked digits cannot be proofread, and the slip may be in either row.
  const startAgainIfRefused = useEffectEvent(() => {
    if (!errors.pinAgain) return
    again.current?.reject()
    first.current?.reject()
  })
  useEffect(() => startAgainIfRefused(), [submitCount])

  return (
    <Section title={t('pin.new.title')}>
      <PinInput
        control={control}
        ref={first}
        name="pin"
        onEmptied={() => setValue('pin', '')}
        label={t('pin.new.first')}
        hint={t('pin.new.hint')}
      />
      <PinInput
        control={control}
        ref={again}
        name="pinAgain"
        onEmptied={() => setValue('pinAgain', '')}
        label={t('pin.new.again')}
      />
      <Banner message={t('pin.new.warning')} />
    </Section>
  )
}
