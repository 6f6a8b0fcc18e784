import { useTranslation } from 'react-i18next'

import { CashField } from '@/components/checkout/cash-field'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { cashKept } from '@/rules/revision'
import type { Sale } from '@/types/sale.type'
import { formatMoney } from '@/utils/format-number'

/** Asks for the cash that covers what a sale has not yet had in cash. */
export function CashAgain({
  sale,
  dueCents,
}: {
  sale: Sale
  dueCents: number
}) {
  const { t } = useTranslation()
  const keptCents = cashKept(sale)
  const restCents = dueCents - keptCents
  return (
    <Card>
      {keptCents > 0 && (
        <Text>
          {t('sales.edit.cashBefore', {
            paid: formatMoney(keptCents),
            rest: formatMoney(restCents),
          })}
        </Text>
      )}
      <CashField dueCents={restCents} />
    </Card>
  )
}
