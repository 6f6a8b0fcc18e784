import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/layout/list'
import { StackHeader } from '@/components/layout/stack-header'
import { Card, SectionLabel } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { LinkRow } from '@/components/ui/link-row'
import { useToday } from '@/hooks/use-clock'
import { useItem, useStockHistory } from '@/hooks/use-items'
import { t as translate } from '@/i18n'
import type { ScreenProps } from '@/types/navigation.type'
import type { DayKey } from '@/types/period.type'
import type { StockMovement } from '@/types/stock.type'
import { formatMoment } from '@/utils/format-date'
import { formatCount } from '@/utils/format-number'
import { dotted } from '@/utils/text'

const describeStock = (count: number | null) =>
  count === null
    ? translate('menu.notTracked')
    : translate('menu.left', { stock: formatCount(count) })

interface MovementRowProps {
  movement: StockMovement
  today: DayKey
}

function MovementRow({ movement, today }: MovementRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { reason, delta, movedAt, stockAfter, saleNumber: number } = movement
  return (
    <Card testID="movement-row" className="mb-2 py-2">
      <LinkRow
        title={t(`menu.history.${reason}`, { number })}
        detail={dotted(formatMoment(movedAt, today), describeStock(stockAfter))}
        value={(delta > 0 ? '+' : '') + formatCount(delta)}
        onPress={
          number
            ? () => navigation.navigate('SaleDetail', { number })
            : undefined
        }
      />
    </Card>
  )
}

export function StockHistoryScreen({ route }: ScreenProps<'StockHistory'>) {
  const { t } = useTranslation()
  const today = useToday()
  const item = useItem(route.params.itemId)
  const query = useStockHistory(route.params.itemId)
  return (
    <>
      <StackHeader title={t('menu.history.title')} />
      <PagedList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: movement }) => (
          <MovementRow movement={movement} today={today} />
        )}
        ListHeaderComponent={
          item && (
            <SectionLabel
              title={item.name}
              aside={describeStock(item.stockCount)}
            />
          )
        }
        empty={
          <EmptyState
            icon="clock"
            title={t('menu.history.none.title')}
            body={t('menu.history.none.body')}
          />
        }
      />
    </>
  )
}
