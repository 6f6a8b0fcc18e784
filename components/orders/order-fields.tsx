import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField } from '@/components/form/date-field'
import { AddLineButtons } from '@/components/lines/add-line-buttons'
import { QtyLineRow } from '@/components/lines/qty-line-row'
import { Banner } from '@/components/ui/banner'
import { FieldError } from '@/components/ui/field'
import { useMinute } from '@/hooks/use-clock'
import { useItems } from '@/hooks/use-items'
import { withLine, withoutEmpty, withQty } from '@/rules/cart'
import type { OrderFields } from '@/schemas/order.schema'

export function PickupField() {
  const { t } = useTranslation()
  const now = useMinute()
  const { field } = useController<OrderFields, 'pickupAt'>({ name: 'pickupAt' })
  return (
    <>
      <DateField
        mode="datetime"
        label={t('orders.form.pickup')}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value < now && <Banner message={t('orders.form.pastPickup')} />}
    </>
  )
}

export function LinesField() {
  const { t } = useTranslation()
  const archived = useItems().filter((item) => item.archived)
  const { field, fieldState } = useController<OrderFields, 'lines'>({
    name: 'lines',
  })
  const { value: lines, onChange } = field
  return (
    <>
      {lines.map((line, index) => (
        <QtyLineRow
          key={index}
          line={line}
          remark={
            archived.some(({ id }) => id === line.itemId)
              ? t('orders.form.archived')
              : undefined
          }
          onChange={(qty) => onChange(withoutEmpty(withQty(lines, line, qty)))}
        />
      ))}
      <AddLineButtons
        lines={lines}
        onAdd={(line) => onChange(withLine(lines, line))}
      />
      <FieldError error={fieldState.error?.message} />
    </>
  )
}
