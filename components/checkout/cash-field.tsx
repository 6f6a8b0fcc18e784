import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/ui/text-field'
import { ValueRow } from '@/components/ui/value-row'
import { moneyField } from '@/schemas/field.schema'
import { formatMoney } from '@/utils/format-number'

interface CashFieldProps {
  dueCents: number
  onType?: () => void
}

/** A form's `cash` field, with the change or the shortfall as it is typed. */
export function CashField({
  dueCents,

  onType,
}: CashFieldProps) {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<{ cash: string }>({ name: 'cash' })
  const cents = moneyField.safeParse(value).data
  const overCents = (cents ?? dueCents) - dueCents
  const isShort = overCents < 0

  return (
    <>
      <TextField
        ref={ref}
        kind="money"
        label={t('checkout.received')}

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
        value={cents === undefined ? '—' : formatMoney(Math.abs(overCents))}
      />
    </>
  )
}
