import { useTranslation } from 'react-i18next'

import { ValueRow } from '@/components/ui/value-row'
import { netByMethod } from '@/rules/payments'
import type { Transfer } from '@/types/payment.type'
import { formatMoney } from '@/utils/format-number'

/** What to collect or give back, by each method. */
export function TransferRows({ transfers }: { transfers: Transfer[] }) {
  const { t } = useTranslation()
  return netByMethod(transfers).map(({ method, amountCents }) => (
    <ValueRow
      key={method}
      isTotal
      tone="accent"
      label={t(
        amountCents > 0 ? 'sales.money.collect' : 'sales.money.giveBack',
        {
          method: t(`common.method.${method}`),
        },
      )}
      value={formatMoney(Math.abs(amountCents))}
    />
  ))
}
