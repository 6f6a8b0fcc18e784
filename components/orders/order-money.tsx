import { useTranslation } from 'react-i18next'

import { Bill } from '@/components/lines/bill'
import { PaymentDialog } from '@/components/orders/payment-dialog'
import { UndoPaymentButton } from '@/components/orders/undo-payment-button'
import { PaymentRows } from '@/components/sales/payment-rows'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { ValueRow } from '@/components/ui/value-row'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useSettings } from '@/hooks/use-settings'
import { isOpen } from '@/rules/order'
import { balanceOf, orderTotals } from '@/rules/order-money'
import { describeBalance } from '@/rules/wording'
import type { OrderRecord } from '@/types/order.type'
import { formatMoney } from '@/utils/format-number'

export function OrderMoney({ order }: { order: OrderRecord }) {
  const { t } = useTranslation()
  const { taxRate } = useSettings()
  const paying = useDisclosure()
  const balanceCents = balanceOf(order, taxRate)

  return (
    <Card testID="order-money">
      <Bill lines={order.lines} totals={orderTotals(order, taxRate)} />
      {order.payments.length > 0 && <Divider />}
      <PaymentRows payments={order.payments} />
      {order.keptCents > 0 && (
        <ValueRow
          label={t('orders.depositKept')}
          value={formatMoney(order.keptCents)}
        />
      )}
      {isOpen(order) && (
        <ValueRow isTotal tone="accent" {...describeBalance(balanceCents)} />
      )}
      {isOpen(order) && balanceCents > 0 && (
        <Button
          variant="link"
          icon="plus"
          label={t('orders.payment.title')}
          onPress={paying.open}
        />
      )}
      {isOpen(order) && <UndoPaymentButton order={order} />}
      {paying.isOpen && (
        <PaymentDialog
          order={order}
          balanceCents={balanceCents}
          onClose={paying.close}
        />
      )}
    </Card>
  )
}
