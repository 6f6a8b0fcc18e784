import { useTranslation } from 'react-i18next'

import { CashField } from '@/components/checkout/cash-field'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { changeOf, paidAtCounter } from '@/rules/payments'
import type { Sale } from '@/types/sale.type'
import { formatMoney } from '@/utils/format-number'

/** Asks again what was handed over, for a sale that no longer fits the answer. */
export function CashAgain({
  sale,
  dueCents,
}: {
  sale: Sale
  dueCents: number
}) {
  const { t } = useTranslation()
  const changeCents = changeOf(sale)
  return (
    <Card>
      {changeCents !== null && (
        <Text>
          {t('sales.edit.cashBefore', {
            cash: formatMoney(paidAtCounter(sale)),
            change: formatMoney(changeCents),
          })}
        </Text>
      )}
      <CashField dueCents={dueCents} changeGivenCents={changeCents ?? 0} />
    </Card>
  )
}
