import { useNavigation } from '@react-navigation/native'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { Loaded } from '@/components/layout/loaded'
import { PeriodStepper } from '@/components/layout/period-stepper'
import { StackHeader } from '@/components/layout/stack-header'
import { OrderNotes } from '@/components/orders/order-notes'
import { Divider, Section } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { LinkRow } from '@/components/ui/link-row'
import { Text } from '@/components/ui/text'
import { ValueRow } from '@/components/ui/value-row'
import { useToday } from '@/hooks/use-clock'
import { useOrdersPromised } from '@/hooks/use-orders'
import { batchesFor, isCustomOrder } from '@/rules/bake-list'
import { describeLine } from '@/rules/wording'
import type { Order } from '@/types/order.type'
import { formatTime } from '@/utils/format-date'
import { formatCount } from '@/utils/format-number'
import { dotted } from '@/utils/text'

function Batches({ orders }: { orders: Order[] }) {
  const { t } = useTranslation()
  const batches = batchesFor(orders)
  if (batches.length === 0) return null
  return (
    <Section title={t('orders.bake.fromMenu')}>
      {batches.map(({ itemId, name, qty, readyQty }) => (
        <ValueRow
          key={itemId}
          isTotal
          label={name}
          detail={
            readyQty ? t('orders.bake.ready', { qty: readyQty }) : undefined
          }
          value={formatCount(qty)}
        />
      ))}
    </Section>
  )
}

function CustomOrders({ orders }: { orders: Order[] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (orders.length === 0) return null
  return (
    <Section title={t('orders.bake.custom')}>
      {batchesFor(orders).length > 0 && (
        <Text variant="caption" tone="muted">
          {t('orders.bake.counted')}
        </Text>
      )}
      {orders.map(({ number, lines, notes, ...order }, index) => (
        <Fragment key={number}>
          {index > 0 && <Divider />}
          <LinkRow
            title={lines.map(describeLine).join('\n')}
            detail={dotted(
              formatTime(order.pickupAt),
              order.customerName,
              t(`orders.status.${order.status}`),
            )}
            onPress={() => navigation.navigate('OrderDetail', { number })}
          />
          <OrderNotes notes={notes} />
        </Fragment>
      ))}
    </Section>
  )
}

export function BakeListScreen() {
  const { t } = useTranslation()
  const [day, setDay] = useState(useToday())
  return (
    <>
      <StackHeader title={t('orders.bake.title')}>
        <PeriodStepper allowsFuture kind="day" day={day} onChange={setDay} />
      </StackHeader>
      <Loaded query={useOrdersPromised(day)}>
        {(orders) => (
          <Content>
            {orders.length === 0 && (
              <EmptyState icon="list" title={t('orders.bake.none')} />
            )}
            <Batches orders={orders} />
            <CustomOrders orders={orders.filter(isCustomOrder)} />
          </Content>
        )}
      </Loaded>
    </>
  )
}
