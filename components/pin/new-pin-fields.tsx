import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PinInput } from '@/components/pin/pin-input'
import { Banner } from '@/components/ui/banner'
import { Section } from '@/components/ui/card'
import type { NewPinFields as Fields } from '@/schemas/pin.schema'

/** For a form whose schema extends `newPinSchema`. */
export function NewPinFields() {
  const { t } = useTranslation()
  const { control } = useFormContext<Fields>()
  return (
    <Section title={t('pin.new.title')}>
      <PinInput
        control={control}
        name="pin"
        label={t('pin.new.first')}
        hint={t('pin.new.hint')}
      />
      <PinInput control={control} name="pinAgain" label={t('pin.new.again')} />
      <Banner message={t('pin.new.warning')} />
    </Section>
  )
}
