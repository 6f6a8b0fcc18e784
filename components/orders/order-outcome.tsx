import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/link-row'
import type { Order } from '@/types/order.type'
import { formatDateTime } from '@/utils/format-date'

/** How a closed order ended. */
export function OrderOutcome({ order }: { order: Order }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { closedAt, saleNumber: number } = order
  if (closedAt === null) return null

  if (order.status === 'cancelled') {
    const at = formatDateTime(closedAt)
    return (
      <Banner tone="danger" message={t('orders.outcome.cancelled', { at })} />
    )
  }
  if (number === null) {
    return <Banner tone="success" message={t('orders.outcome.noSale')} />
  }
  return (
    <Card>
      <LinkRow
        icon="file-text"
        title={t('sales.numbered', { number })}
        onPress={() => navigation.navigate('SaleDetail', { number })}
      />
      {order.saleStatus === 'voided' && (
        <Banner message={t('orders.outcome.voided')} />
      )}
    </Card>
  )
}
