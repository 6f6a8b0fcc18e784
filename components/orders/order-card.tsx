import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Pill } from '@/components/ui/pill'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { nextStep } from '@/rules/order'
import { describeLines, describeOrderMoney } from '@/rules/wording'
import type { Order } from '@/types/order.type'
import type { DayKey } from '@/types/period.type'
import { formatMoment } from '@/utils/format-date'
import { dotted } from '@/utils/text'

interface OrderCardProps {
  order: Order
  today: DayKey
  taxRate: number
  isOverdue: boolean
  onStep: (order: Order) => void
}

export const OrderCard = memo(function OrderCard({
  order,
  today,
  taxRate,
  isOverdue,
  onStep,
}: OrderCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { number, status } = order
  const step = nextStep(status)

  return (
    <Card
      testID="order-card"
      className="mb-3 flex-row items-center gap-0 p-0 pr-4"
    >
      <Touchable
        className="flex-1 gap-0.5 py-3 pl-4 pr-2"
        onPress={() => navigation.navigate('OrderDetail', { number })}
      >
        <Text variant="title" numberOfLines={2}>
          {order.customerName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption" tone="muted">
            {dotted(`#${number}`, formatMoment(order.pickupAt, today))}
          </Text>
          {isOverdue && <Pill tone="danger" label={t('orders.overdue')} />}
        </View>
        <Text numberOfLines={2} className="pt-1">
          {describeLines(order.lines)}
        </Text>
        {order.notes !== '' && (
          <Text variant="caption" tone="warning" numberOfLines={4}>
            {order.notes}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {describeOrderMoney(order, taxRate)}
        </Text>
      </Touchable>
      {step ? (
        <Button
          variant="outline"
          label={t(`orders.step.${step}`)}
          accessibilityHint={order.customerName}
          onPress={() => onStep(order)}
        />
      ) : (
        <Pill
          tone={status === 'completed' ? 'success' : 'muted'}
          label={t(`orders.status.${status}`)}
        />
      )}
    </Card>
  )
})
