import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DayField } from '@/components/form/date-field'
import { FormField } from '@/components/form/form-field'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ChipChoice, ChipWrap } from '@/components/ui/chip'
import { Field } from '@/components/ui/field'
import { PURCHASE_CATEGORIES } from '@/constants/purchase.constant'
import { useToday } from '@/hooks/use-clock'
import type { PurchaseFields as Fields } from '@/schemas/purchase.schema'
import { dayjs } from '@/utils/dayjs'

function PurchaseDateField() {
  const { t } = useTranslation()
  const today = useToday()
  const { field, fieldState } = useController<Fields, 'purchasedOn'>({
    name: 'purchasedOn',
  })
  const frame = {
    label: t('purchases.form.date'),
    error: fieldState.error?.message,
  }

  if (field.value !== null) {
    return (
      <>
        <DayField {...frame} value={field.value} onChange={field.onChange} />
        {dayjs(today).diff(field.value, 'year') > 0 && (
          <Banner message={t('purchases.form.oldDate')} />
        )}
      </>
    )
  }
  return (
    <Field {...frame}>
      <Button
        variant="outline"
        icon="calendar"
        label={t('purchases.form.setDate')}
        onPress={() => field.onChange(today)}
      />
    </Field>
  )
}

export function PurchaseFields() {
  const { t } = useTranslation()
  const { control } = useFormContext<Fields>()
  const category = useController({ control, name: 'category' }).field
  return (
    <Card>
      <FormField
        control={control}
        name="vendor"
        kind="name"
        label={t('purchases.form.vendor')}
      />
      <PurchaseDateField />
      <FormField
        control={control}
        name="totalCents"
        kind="money"
        label={t('lines.total')}
      />
      <Field label={t('menu.form.category')}>
        <ChipWrap>
          <ChipChoice
            values={PURCHASE_CATEGORIES}
            value={category.value}
            labelOf={(value) => t(`purchases.category.${value}`)}
            onChange={category.onChange}
          />
        </ChipWrap>
      </Field>
    </Card>
  )
}
