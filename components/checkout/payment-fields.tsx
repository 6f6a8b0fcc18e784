import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CashField } from '@/components/checkout/cash-field'
import { MethodField } from '@/components/checkout/method-field'
import { Card, SectionLabel } from '@/components/ui/card'
import { Option, OptionRow } from '@/components/ui/option'
import { Text } from '@/components/ui/text'
import { likelyCash } from '@/rules/cash'
import { readMoney } from '@/rules/typed-number'
import type { CheckoutFields } from '@/schemas/checkout.schema'
import { formatDollars, plainMoney } from '@/utils/format-number'

export function PaymentFields({ dueCents }: { dueCents: number }) {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<CheckoutFields>()
  const [method, cash] = useWatch({ control, name: ['method', 'cash'] })
  const cashCents = readMoney(cash)
  const pickCash = () => setValue('method', 'cash', { shouldValidate: true })

  function tender(cents: number) {
    pickCash()
    setValue('cash', plainMoney(cents), { shouldValidate: true })
  }

  return (
    <>
      <View>
        <SectionLabel title={t('checkout.payment')} />
        <MethodField />
      </View>
      <Card>
        <OptionRow label={t('checkout.likely')}>
          {[dueCents, ...likelyCash(dueCents)].map((cents) => (
            <Option
              key={cents}
              label={
                cents === dueCents ? t('checkout.exact') : formatDollars(cents)
              }
              isOn={method === 'cash' && cents === cashCents}
              onPress={() => tender(cents)}
            />
          ))}
        </OptionRow>
        {method === null || method === 'cash' ? (
          <CashField dueCents={dueCents} onType={pickCash} />
        ) : (
          <Text tone="muted">
            {t(
              method === 'other' ? 'checkout.otherHint' : 'checkout.readerHint',
            )}
          </Text>
        )}
      </Card>
    </>
  )
}
