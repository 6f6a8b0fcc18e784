import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { Loaded } from '@/components/layout/loaded'
import { StackHeader } from '@/components/layout/stack-header'
import { CloseOrderDialog } from '@/components/orders/close-order-dialog'
import { CustomerCard } from '@/components/orders/customer-card'
import { OrderMoney } from '@/components/orders/order-money'
import { OrderNotes } from '@/components/orders/order-notes'
import { OrderOutcome } from '@/components/orders/order-outcome'
import { OrderSteps } from '@/components/orders/order-steps'
import { IconButton } from '@/components/ui/icon-button'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useOrderStep } from '@/hooks/use-order-step'
import { useOrder } from '@/hooks/use-orders'
import { isOpen, nextStep } from '@/rules/order'
import type { ScreenProps } from '@/types/navigation.type'
import type { OrderRecord } from '@/types/order.type'

function OrderActions({ order }: { order: OrderRecord }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { takeStep, isSettling } = useOrderStep()
  const cancelling = useDisclosure()
  const step = nextStep(order.status)

  if (!step) {
    const repeat = () =>
      navigation.navigate('OrderForm', {
        number: order.number,
        action: 'repeat',
      })
    return (
      <FooterButton icon="repeat" label={t('orders.again')} onPress={repeat} />
    )
  }
  return (
    <>
      <FooterButton
        variant="danger"
        label={t('orders.close.cancelled.confirm')}
        onPress={cancelling.open}
      />
      <FooterButton
        label={t(`orders.step.${step}`)}
        disabled={isSettling}
        onPress={() => takeStep(order)}
      />
      {cancelling.isOpen && (
        <CloseOrderDialog
          order={order}
          to="cancelled"
          onDone={cancelling.close}
          onClose={cancelling.close}
        />
      )}
    </>
  )
}

export function OrderDetailScreen({
  route,
  navigation,
}: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation()
  const { number } = route.params
  const query = useOrder(number)

  const editButton = query.data && isOpen(query.data) && (
    <IconButton
      icon="edit-2"
      fill="card"
      label={t('orders.form.open')}
      onPress={() =>
        navigation.navigate('OrderForm', { number, action: 'edit' })
      }
    />
  )

  return (
    <>
      <StackHeader
        title={t('orders.numbered', { number })}
        action={editButton}
      />
      <Loaded query={query}>
        {(order) => (
          <>
            <Content>
              <OrderSteps order={order} />
              <OrderOutcome order={order} />
              <CustomerCard order={order} />
              <OrderNotes notes={order.notes} />
              <OrderMoney order={order} />
            </Content>
            <Footer>
              <OrderActions order={order} />
            </Footer>
          </>
        )}
      </Loaded>
    </>
  )
}
