import { useTranslation } from 'react-i18next'

import { PaymentRows } from '@/components/sales/payment-rows'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useUndoDeposit } from '@/hooks/use-orders'
import { depositToUndo } from '@/rules/payments'
import type { OrderRecord } from '@/types/order.type'

export function UndoPaymentButton({ order }: { order: OrderRecord }) {
  const { t } = useTranslation()
  const undo = useUndoDeposit()
  const asking = useDisclosure()
  const last = depositToUndo(order.payments)

  return (
    last && (
      <>
        <Button
          variant="link"
          icon="rotate-ccw"
          label={t('orders.undo.open')}
          onPress={asking.open}
        />
        {asking.isOpen && (
          <Dialog
            title={t('orders.undo.title')}
            body={t('orders.undo.body')}
            error={undo.error}
            action={{
              label: t('orders.undo.confirm'),
              isDestructive: true,
              onPress: () => undo.run(order, asking.close),
            }}
            onClose={asking.close}
          >
            <PaymentRows payments={[last]} />
          </Dialog>
        )}
      </>
    )
  )
}
