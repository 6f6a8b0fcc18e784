import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/ui/text-field'
import { ValueRow } from '@/components/ui/value-row'
import { moneyField } from '@/schemas/field.schema'
import { formatMoney } from '@/utils/format-number'

interface CashFieldProps {
  dueCents: number
  hint?: string
  onType?: () => void
}

/** A form's `cash` field, with the change or the shortfall as it is typed. */
export function CashField({ dueCents, hint, onType }: CashFieldProps) {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<{ cash: string }>({ name: 'cash' })
  const cents = moneyField.safeParse(value).data
  const isShort = cents !== undefined && cents < dueCents

  return (
    <>
      <TextField
        ref={ref}
        kind="money"
        label={t('checkout.received')}
        hint={hint}
        error={fieldState.error?.message}
        value={value}
        onChangeText={(text) => {
          onType?.()
          onChange(text)
        }}
      />
      <ValueRow
        isTotal
        label={t(isShort ? 'checkout.short' : 'checkout.change')}
        tone={isShort ? 'danger' : 'success'}
        value={
          cents === undefined ? '—' : formatMoney(Math.abs(cents - dueCents))
        }
      />
    </>
  )
}
