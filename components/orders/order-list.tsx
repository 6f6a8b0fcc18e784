import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PagedList } from '@/components/layout/list'
import { OrderCard } from '@/components/orders/order-card'
import { SectionLabel } from '@/components/ui/card'
import { useMinute } from '@/hooks/use-clock'
import { useOrderStep } from '@/hooks/use-order-step'
import { useOrderList } from '@/hooks/use-orders'
import { useSettings } from '@/hooks/use-settings'
import { isOverdue } from '@/rules/order'
import { groupByStatus } from '@/rules/order-list'
import { dayKeyOf } from '@/rules/period'
import type { OrderScope } from '@/types/order.type'

interface OrderListProps {
  scope: OrderScope
  search: string
  empty: ReactElement
}

export function OrderList({ scope, search, empty }: OrderListProps) {
  const { t } = useTranslation()
  const now = useMinute()
  const { taxRate } = useSettings()
  const { takeStep, isSettling } = useOrderStep()
  const query = useOrderList(scope, search)
  const rows = useMemo(
    () => query.data && groupByStatus(query.data),
    [query.data],
  )
  const today = dayKeyOf(now)

  return (
    <View style={{ flex: 1, pointerEvents: isSettling ? 'none' : 'auto' }}>
      <PagedList
        query={query}
        rows={rows}
        subject={scope + search}
        empty={empty}
        getItemType={(row) => ('count' in row ? 'heading' : 'order')}
        keyExtractor={(row) =>
          'count' in row ? row.status : String(row.number)
        }
        renderItem={({ item: row }) =>
          'count' in row ? (
            <SectionLabel
              title={`${t(`orders.status.${row.status}`)} · ${row.count}`}
            />
          ) : (
            <OrderCard
              order={row}
              today={today}
              taxRate={taxRate}
              isOverdue={isOverdue(row, now)}
              onStep={takeStep}
            />
          )
        }
      />
    </View>
  )
}
