import { useTranslation } from 'react-i18next'

import { CheckoutForm } from '@/components/checkout/checkout-form'
import { FooterButton } from '@/components/layout/footer'
import { LoadedOnce } from '@/components/layout/loaded'
import { StackHeader } from '@/components/layout/stack-header'
import { Bill } from '@/components/lines/bill'
import { CloseOrderDialog } from '@/components/orders/close-order-dialog'
import { OrderNotes } from '@/components/orders/order-notes'
import { PaymentRows } from '@/components/sales/payment-rows'
import { TransferRows } from '@/components/sales/transfer-rows'
import { Section } from '@/components/ui/card'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useNewId } from '@/hooks/use-new-id'
import { useOrder } from '@/hooks/use-orders'
import { useCompletePickup } from '@/hooks/use-sales'
import { useSettings } from '@/hooks/use-settings'
import { balanceOf, orderTotals } from '@/rules/order-money'
import { refundsFor } from '@/rules/payments'
import type { ScreenProps } from '@/types/navigation.type'
import type { OrderRecord } from '@/types/order.type'

type Props = ScreenProps<'OrderPickup'>

function Pickup({ order, navigation }: Props & { order: OrderRecord }) {
  const { t } = useTranslation()
  const { taxRate } = useSettings()
  const id = useNewId()
  const complete = useCompletePickup()
  const withoutSale = useDisclosure()
  const { number, payments } = order
  const totals = orderTotals(order, taxRate)

  // Register is where the change and the receipt are shown, as for any sale.
  const showSale = () => navigation.popTo('Tabs', { screen: 'Register' })

  return (
    <CheckoutForm
      customerName={order.customerName}
      totals={totals}
      depositCents={order.depositCents}
      otherChoice={
        <FooterButton
          variant="outline"
          label={t('orders.close.completed.open')}
          onPress={withoutSale.open}
        />
      }
      saving={complete}
      onComplete={(payment) =>
        complete.run({ id, number, taxRate, ...payment }, showSale)
      }
    >
      <OrderNotes notes={order.notes} />
      <Section title={t('orders.numbered', { number })}>
        <Bill lines={order.lines} totals={totals} />
        <PaymentRows payments={payments} />
        <TransferRows
          transfers={refundsFor(payments, -balanceOf(order, taxRate))}
        />
      </Section>
      {withoutSale.isOpen && (
        <CloseOrderDialog
          order={order}
          to="completed"
          onDone={navigation.goBack}
          onClose={withoutSale.close}
        />
      )}
    </CheckoutForm>
  )
}

export function OrderPickupScreen(props: Props) {
  const { t } = useTranslation()
  return (
    <>
      <StackHeader title={t('checkout.title')} />
      <LoadedOnce query={useOrder(props.route.params.number)}>
        {(order) => <Pickup order={order} {...props} />}
      </LoadedOnce>
    </>
  )
}
