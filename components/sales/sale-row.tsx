import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SaleMarks } from '@/components/sales/sale-marks'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { describeLines } from '@/rules/wording'
import type { ListedSale } from '@/types/sale-list.type'
import { cn } from '@/utils/cn'
import { formatTime } from '@/utils/format-date'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

export const SaleRow = memo(function SaleRow({ sale }: { sale: ListedSale }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isVoided = sale.status === 'voided'
  return (
    <Touchable
      testID="sale-row"
      className="flex-row gap-3 py-3"
      onPress={() => navigation.navigate('SaleDetail', { number: sale.number })}
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="title">{`#${sale.number}`}</Text>
          <SaleMarks sale={sale} />
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {dotted(formatTime(sale.createdAt), describeLines(sale.lines))}
        </Text>
      </View>
      <View className="items-end">
        <Text
          variant="title"
          tone={isVoided ? 'muted' : 'ink'}
          className={cn(isVoided && 'line-through')}
        >
          {formatMoney(sale.totalCents)}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`common.method.${sale.method}`)}
        </Text>
      </View>
    </Touchable>
  )
})
