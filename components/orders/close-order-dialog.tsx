import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DepositChoice } from '@/components/orders/deposit-choice'
import { TransferRows } from '@/components/sales/transfer-rows'
import { Dialog } from '@/components/ui/dialog'
import { useCloseOrder } from '@/hooks/use-orders'
import { refundsFor } from '@/rules/payments'
import type { OrderRecord } from '@/types/order.type'

interface CloseOrderDialogProps {
  order: OrderRecord
  to: 'cancelled' | 'completed'
  onDone: () => void
  onClose: () => void
}

/** Ends an order without a sale, and settles its deposit. */
export function CloseOrderDialog({
  order,
  to,
  onDone,
  onClose,
}: CloseOrderDialogProps) {
  const { t } = useTranslation()
  const { number, depositCents, payments } = order
  const [keepDeposit, setKeepDeposit] = useState(false)
  const closeOrder = useCloseOrder()

  return (
    <Dialog
      title={t(`orders.close.${to}.title`, { number })}
      body={t(`orders.close.${to}.body`)}
      error={closeOrder.error}
      closeLabel={t('orders.close.leave')}
      action={{
        label: t(`orders.close.${to}.confirm`),
        isDestructive: to === 'cancelled',
        onPress: () => closeOrder.run({ number, to, keepDeposit }, onDone),
      }}
      onClose={onClose}
    >
      {depositCents > 0 && (
        <DepositChoice
          depositCents={depositCents}
          returnLabel={
            to === 'completed' ? t('orders.settle.takenOff') : undefined
          }
          isKept={keepDeposit}
          onChange={setKeepDeposit}
        />
      )}
      {to === 'cancelled' && !keepDeposit && (
        <TransferRows transfers={refundsFor(payments, depositCents)} />
      )}
    </Dialog>
  )
}
