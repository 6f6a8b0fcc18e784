import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Bill } from '@/components/lines/bill'
import { SaleMarks } from '@/components/sales/sale-marks'
import { Card, Divider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { ValueRow } from '@/components/ui/value-row'
import { changeOf } from '@/rules/payments'
import type { Sale } from '@/types/sale.type'
import { formatDateTime } from '@/utils/format-date'
import { formatMoney } from '@/utils/format-number'

export function SaleSummary({ sale }: { sale: Sale }) {
  const { t } = useTranslation()
  const changeCents = changeOf(sale)
  return (
    <Card testID="sale-summary">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="title" className="grow">
          {formatDateTime(sale.createdAt)}
        </Text>
        <SaleMarks sale={sale} />
      </View>
      <Divider />
      <Bill lines={sale.lines} totals={sale} />
      <Divider />
      <ValueRow
        label={t('checkout.method')}
        value={t(`common.method.${sale.method}`)}
      />
      {sale.tenderedCents !== null && (
        <ValueRow
          label={t(
            sale.depositCents ? 'sales.tenderedWithDeposit' : 'sales.tendered',
          )}
          value={formatMoney(sale.tenderedCents)}
        />
      )}
      {changeCents !== null && (
        <ValueRow
          label={t('checkout.change')}
          value={formatMoney(changeCents)}
        />
      )}
    </Card>
  )
}
