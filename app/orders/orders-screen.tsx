import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { TabHeader } from '@/components/layout/tab-header'
import { OrderList } from '@/components/orders/order-list'
import { Button } from '@/components/ui/button'
import { ChipChoice, ChipRow } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { useOrdersDue } from '@/hooks/use-orders'
import type { OrderScope } from '@/types/order.type'
import { dotted } from '@/utils/text'

const SCOPES = ['open', 'today', 'tomorrow', 'past'] as const

export function OrdersScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [scope, setScope] = useState<OrderScope>('open')
  const [typed, setTyped] = useState<string | null>(null)
  const search = typed ?? ''
  const due = useOrdersDue()
  const takeOrder = () => navigation.navigate('OrderForm')
  const wider = scope === 'open' ? 'past' : 'open'

  const empty = search ? (
    <EmptyState icon="search" title={t('orders.noMatch')}>
      <Button
        label={t(`orders.searchIn.${wider}`)}
        onPress={() => setScope(wider)}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="calendar" title={t(`orders.none.${scope}`)}>
      <Button label={t('orders.take')} onPress={takeOrder} />
    </EmptyState>
  )

  return (
    <>
      <TabHeader
        title={t('tabs.Orders')}
        search={{
          label: t('orders.search'),
          value: typed,
          onChange: setTyped,
        }}
        actions={
          <>
            <IconButton
              icon="list"
              label={t('orders.bake.title')}
              onPress={() => navigation.navigate('BakeList')}
            />
            <IconButton
              icon="plus"
              fill="primary"
              label={t('orders.form.new')}
              onPress={takeOrder}
            />
          </>
        }
      >
        <ChipRow>
          <ChipChoice
            values={SCOPES}
            value={scope}
            labelOf={(value) =>
              dotted(
                t(`orders.scope.${value}`),
                value === 'today' && due > 0 && String(due),
              )
            }
            onChange={setScope}
          />
        </ChipRow>
      </TabHeader>
      <OrderList scope={scope} search={search} empty={empty} />
    </>
  )
}
