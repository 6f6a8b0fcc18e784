import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useMessenger } from '@/components/message/use-messenger'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Pill } from '@/components/ui/pill'
import { Text } from '@/components/ui/text'
import { useMinute } from '@/hooks/use-clock'
import { useSettings } from '@/hooks/use-settings'
import { orderMessageKind, orderText } from '@/rules/messages'
import { isOpen, isOverdue } from '@/rules/order'
import { dayKeyOf } from '@/rules/period'
import { formatPhone } from '@/rules/phone'
import type { Order } from '@/types/order.type'
import { formatMoment } from '@/utils/format-date'

export function CustomerCard({ order }: { order: Order }) {
  const { t } = useTranslation()
  const now = useMinute()
  const phone = formatPhone(order.phone ?? '')
  const title = t(`orders.text.${orderMessageKind(order)}`)
  const text = orderText(order, useSettings())
  const messenger = useMessenger({ title, text, phone })

  return (
    <Card>
      <View>
        <Text variant="heading">{order.customerName}</Text>
        <Text selectable tone="muted">
          {phone || t('orders.noPhone')}
        </Text>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon name="clock" size={16} />
        <Text>{t('orders.pickup')}</Text>
        <Text variant="strong">
          {formatMoment(order.pickupAt, dayKeyOf(now))}
        </Text>
        {isOverdue(order, now) && (
          <Pill tone="danger" label={t('orders.overdue')} />
        )}
      </View>
      {isOpen(order) && (
        <Button
          variant="outline"
          icon="message-circle"
          label={title}
          onPress={messenger.send}
        />
      )}
      {messenger.dialog}
    </Card>
  )
}
