import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormField } from '@/components/form/form-field'
import { ValueRow } from '@/components/ui/value-row'
import type { BusinessFields as Fields } from '@/schemas/settings.schema'

export function BusinessFields() {
  const { t } = useTranslation()
  const { control } = useFormContext<Fields>()
  return (
    <>
      <FormField
        control={control}
        name="businessName"
        kind="name"
        label={t('settings.businessName')}
      />
      <FormField
        control={control}
        name="taxRate"
        kind="rate"
        label={t('settings.taxRate')}
        hint={t('settings.taxRateHint')}
      />
      <ValueRow label={t('settings.currency')} value={t('settings.usd')} />
    </>
  )
}
