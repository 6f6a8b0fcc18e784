import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { StockAlerts } from '@/components/menu/stock-alerts'
import { useReceipt } from '@/components/message/use-receipt'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCart, useCartActions } from '@/hooks/use-cart'
import { changeOf } from '@/rules/payments'
import { isWrongPhone } from '@/rules/phone'
import type { FinishedSale } from '@/types/sale.type'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

function headlineOf({ sale, overpaidCents }: FinishedSale) {
  if (overpaidCents) return ['orders.toGiveBack', overpaidCents] as const
  const changeCents = changeOf(sale)
  return changeCents === null
    ? (['register.paid', sale.totalCents] as const)
    : (['register.changeDue', changeCents] as const)
}

/** The sale that was just made: its change, its receipt and what it ran low. */
export function SaleDone(finished: FinishedSale) {
  const { sale, stockAlerts, typedPhone } = finished
  const { t } = useTranslation()
  const receipt = useReceipt(sale, typedPhone)
  const [headline, shownCents] = headlineOf(finished)
  const { phone } = receipt
  const hasOpenCart = useCart(({ open }) => open.lines.length > 0)
  const { forget } = useCartActions()

  return (
    <ScrollView
      testID="sale-done"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-2 py-1.5"
    >
      <View role="status" className="flex-row items-center gap-2">
        <Icon name="check-circle" tone="success" size={16} />
        <Text variant="strong" tone="success" className="flex-1">
          {dotted(
            t('sales.numbered', { number: sale.number }),
            formatMoney(sale.totalCents),
            t(`common.method.${sale.method}`),
          )}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View accessible>
          <Text variant="caption" tone="muted">
            {t(headline)}
          </Text>
          <Text variant={shownCents < 100_000 ? 'hero' : 'total'}>
            {formatMoney(shownCents)}
          </Text>
        </View>
        <View>
          <Button
            variant="outline"
            icon="message-circle"
            label={t('receipt.text')}
            onPress={receipt.send}
          />
          {phone !== '' && (
            <Button
              variant="link"
              icon="edit-2"
              className="self-center"
              label={isWrongPhone(phone) ? t('receipt.fixPhone') : phone}
              accessibilityHint={t('receipt.changePhone')}
              onPress={receipt.askForPhone}
            />
          )}
        </View>
      </View>
      {hasOpenCart && (
        <Button
          label={t('register.backToCart')}
          onPress={() => forget(sale.number)}
        />
      )}
      <StockAlerts alerts={stockAlerts} />
      {receipt.dialog}
    </ScrollView>
  )
}
