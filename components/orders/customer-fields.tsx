import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormField } from '@/components/form/form-field'
import { LinkRow } from '@/components/ui/link-row'
import { useCustomersLike } from '@/hooks/use-orders'
import { formatPhone } from '@/rules/phone'
import type { OrderFields } from '@/schemas/order.schema'

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true }

export function CustomerFields() {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<OrderFields>()
  const [name, phone] = useWatch({ control, name: ['customerName', 'phone'] })
  const suggestions = useCustomersLike(name)
    .map((customer) => ({
      ...customer,
      phone: formatPhone(customer.phone ?? ''),
    }))
    .filter(
      (customer) =>
        phone === '' && (customer.phone || customer.customerName !== name),
    )

  return (
    <>
      <FormField
        control={control}
        name="customerName"
        kind="name"
        label={t('orders.form.name')}
      />
      {suggestions.map((customer) => (
        <LinkRow
          key={customer.customerName + customer.phone}
          icon="user"
          endIcon="arrow-up-left"
          title={customer.customerName}
          detail={customer.phone || t('orders.noPhone')}
          onPress={() => {
            setValue('customerName', customer.customerName, AS_IF_TYPED)
            setValue('phone', customer.phone, AS_IF_TYPED)
          }}
        />
      ))}
      <FormField
        control={control}
        name="phone"
        kind="phone"
        label={t('orders.form.phone')}
      />
    </>
  )
}
