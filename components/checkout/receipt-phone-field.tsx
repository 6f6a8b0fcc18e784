import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { TextField } from '@/components/ui/text-field'
import { isWrongPhone } from '@/rules/phone'
import type { CheckoutFields } from '@/schemas/checkout.schema'

export function ReceiptPhoneField({
  onType,
}: {
  onType?: (text: string) => void
}) {
  const { t } = useTranslation()
  const { field } = useController<CheckoutFields, 'phone'>({ name: 'phone' })
  const [isTyping, setIsTyping] = useState(false)
  const advice = isWrongPhone(field.value) ? t('validation.phone') : undefined

  return (
    <Card>
      <TextField
        kind="phone"
        label={t('checkout.phone')}
        hint={advice}
        error={isTyping ? null : advice}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text)
          onType?.(text)
        }}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
    </Card>
  )
}
