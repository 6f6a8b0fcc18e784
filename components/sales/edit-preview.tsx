import { useTranslation } from 'react-i18next'

import { TotalsRows } from '@/components/lines/bill'
import { MoneyEffects, StockEffects } from '@/components/sales/revision-effects'
import { Section } from '@/components/ui/card'
import { FieldError } from '@/components/ui/field'
import { ValueRow } from '@/components/ui/value-row'
import type { RevisionPlan } from '@/hooks/use-revision-plan'
import { differencesOf } from '@/rules/sale-history'
import { isOverLimit } from '@/rules/totals'
import type { Totals } from '@/types/line.type'
import type { PaymentMethod } from '@/types/payment.type'
import type { Sale } from '@/types/sale.type'

interface EditPreviewProps {
  sale: Sale
  totals: Totals
  method: PaymentMethod
  plan: RevisionPlan
}

export function EditPreview({ sale, totals, method, plan }: EditPreviewProps) {
  const { t } = useTranslation()
  const [newMethod] = differencesOf(sale, { ...sale, method })
  return (
    <Section title={t('sales.edit.preview')}>
      <TotalsRows before={sale} totals={totals} />
      {isOverLimit(totals) && (
        <FieldError error={t('refusals.totalTooLarge')} />
      )}
      {newMethod && <ValueRow {...newMethod} />}
      <StockEffects plan={plan} />
      <MoneyEffects plan={plan} />
    </Section>
  )
}
