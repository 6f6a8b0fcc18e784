import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DepositFields } from '@/components/orders/deposit-fields'
import { Dialog } from '@/components/ui/dialog'
import { useAddDeposit } from '@/hooks/use-orders'
import { useZodForm } from '@/hooks/use-zod-form'
import { NO_DEPOSIT, paymentSchema } from '@/schemas/order.schema'
import type { Order } from '@/types/order.type'

interface PaymentDialogProps {
  order: Order
  balanceCents: number
  onClose: () => void
}

export function PaymentDialog({
  order,
  balanceCents,
  onClose,
}: PaymentDialogProps) {
  const { t } = useTranslation()
  const { number, depositCents } = order
  const form = useZodForm(paymentSchema(balanceCents), NO_DEPOSIT)
  const addDeposit = useAddDeposit()
  const record = form.handleSubmit((payment) =>
    addDeposit.run({ number, depositCents, ...payment }, onClose),
  )

  return (
    <Dialog
      title={t('orders.payment.title')}
      error={addDeposit.error}
      action={{ label: t('orders.payment.record'), onPress: record }}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <DepositFields
          label={t('orders.payment.amount')}
          owedCents={balanceCents}
        />
      </FormProvider>
    </Dialog>
  )
}
