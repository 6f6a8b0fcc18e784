import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormField } from '@/components/form/form-field'
import { DepositChoice } from '@/components/orders/deposit-choice'
import { MoneyEffects, StockEffects } from '@/components/sales/revision-effects'
import { Dialog } from '@/components/ui/dialog'
import { useRevisionPlan } from '@/hooks/use-revision-plan'
import { useVoidSale } from '@/hooks/use-sales'
import { useZodForm } from '@/hooks/use-zod-form'
import { transfersForVoid } from '@/rules/revision'
import { voidSchema } from '@/schemas/revision.schema'
import type { SaleRecord } from '@/types/revision.type'
import { formatMoney } from '@/utils/format-number'

interface VoidDialogProps {
  record: SaleRecord
  onClose: () => void
  onVoided?: () => void
}

export function VoidDialog({ record, onClose, onVoided }: VoidDialogProps) {
  const { t } = useTranslation()
  const { number, revision, totalCents, depositCents } = record.sale
  const voidSale = useVoidSale()
  const { control, handleSubmit } = useZodForm(voidSchema, {
    reason: '',
    keepDeposit: false,
  })
  const keepDeposit = useController({ control, name: 'keepDeposit' }).field
  const plan = useRevisionPlan(
    record,
    [],
    transfersForVoid(record, keepDeposit.value),
  )

  return (
    <Dialog
      title={t('sales.void.title', { number })}
      body={t('sales.void.body', { amount: formatMoney(totalCents) })}
      error={voidSale.error}
      closeLabel={t('sales.void.cancel')}
      action={{
        label: t('sales.void.open'),
        isDestructive: true,
        onPress: handleSubmit((values) =>
          voidSale.run(
            { number, revision, ...plan.choices, ...values },
            onVoided,
          ),
        ),
      }}
      onClose={onClose}
    >
      {depositCents > 0 && (
        <DepositChoice
          depositCents={depositCents}
          isKept={keepDeposit.value}
          onChange={keepDeposit.onChange}
        />
      )}
      <StockEffects plan={plan} />
      <MoneyEffects plan={plan} />
      <FormField
        control={control}
        name="reason"
        label={t('sales.void.reason')}
      />
    </Dialog>
  )
}
