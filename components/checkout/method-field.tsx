import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FieldError } from '@/components/ui/field'
import type { IconName } from '@/components/ui/icon'
import { Option, OptionRow } from '@/components/ui/option'
import { PAYMENT_METHODS } from '@/constants/payment.constant'
import type { PaymentMethod } from '@/types/payment.type'

const ICONS: Record<PaymentMethod, IconName> = {
  cash: 'dollar-sign',
  card: 'credit-card',
  tap_to_pay: 'wifi',
  other: 'more-horizontal',
}

/** A form's `method` field. */
export function MethodField() {
  const { t } = useTranslation()
  const { field, fieldState } = useController<{ method: PaymentMethod | null }>(
    {
      name: 'method',
    },
  )
  return (
    <View className="gap-1.5">
      <OptionRow label={t('checkout.method')}>
        {PAYMENT_METHODS.map((method) => (
          <Option
            key={method}
            icon={ICONS[method]}
            label={t(`common.method.${method}`)}
            isOn={method === field.value}
            onPress={() => field.onChange(method)}
          />
        ))}
      </OptionRow>
      <FieldError error={fieldState.error?.message} />
    </View>
  )
}
