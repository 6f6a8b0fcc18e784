import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MethodField } from '@/components/checkout/method-field'
import { FormField } from '@/components/form/form-field'
import { Button } from '@/components/ui/button'
import { ValueRow } from '@/components/ui/value-row'
import { describeBalance } from '@/rules/wording'
import { moneyField } from '@/schemas/field.schema'
import type { DepositFields as Fields } from '@/schemas/order.schema'
import { formatMoney, plainMoney } from '@/utils/format-number'

interface DepositFieldsProps {
  label: string
  owedCents: number
}

/** An amount, its method, and the balance that it leaves. */
export function DepositFields({ label, owedCents }: DepositFieldsProps) {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<Fields>()
  const cents =
    moneyField.safeParse(useWatch({ control, name: 'amount' })).data ?? 0
  const isTooMuch = cents > owedCents

  const payInFull = () =>
    setValue('amount', plainMoney(owedCents), {
      shouldDirty: true,
      shouldValidate: true,
    })

  return (
    <>
      <MethodField />
      <View className="flex-row items-start gap-3">
        <FormField
          control={control}
          name="amount"
          kind="money"
          className="flex-1"
          label={label}
          error={
            isTooMuch
              ? t('validation.tooLarge', { max: formatMoney(owedCents) })
              : null
          }
        />
        <Button
          variant="quiet"
          className="mt-6"
          label={t('orders.payment.inFull')}
          disabled={owedCents === 0}
          onPress={payInFull}
        />
      </View>
      {!isTooMuch && owedCents > 0 && (
        <ValueRow
          isTotal
          tone="accent"
          {...describeBalance(owedCents - cents)}
        />
      )}
    </>
  )
}
