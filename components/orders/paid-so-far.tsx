import { useTranslation } from 'react-i18next'

import { TransferRows } from '@/components/sales/transfer-rows'
import { ValueRow } from '@/components/ui/value-row'
import { overpaidByEdit } from '@/rules/order-money'
import { refundsFor } from '@/rules/payments'
import { describeBalance } from '@/rules/wording'
import type { Totals } from '@/types/line.type'
import type { OrderRecord } from '@/types/order.type'
import { formatMoney } from '@/utils/format-number'

/** What an order's new total leaves to collect, or to give back on saving. */
export function PaidSoFar({
  order,
  totals,
}: {
  order: OrderRecord
  totals: Totals
}) {
  const { t } = useTranslation()
  const { depositCents, payments } = order
  const overpaidCents = overpaidByEdit(order, totals)
  return (
    <>
      <ValueRow
        label={t('orders.paidSoFar')}
        value={formatMoney(depositCents)}
      />
      {overpaidCents > 0 ? (
        <TransferRows transfers={refundsFor(payments, overpaidCents)} />
      ) : (
        <ValueRow
          isTotal
          tone="accent"
          {...describeBalance(totals.totalCents - depositCents)}
        />
      )}
    </>
  )
}
