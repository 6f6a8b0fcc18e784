import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { useCart } from '@/hooks/use-cart'
import { useSettings } from '@/hooks/use-settings'
import { isOverLimit, totalsOf } from '@/rules/totals'
import { describeParts } from '@/rules/wording'
import { formatMoney } from '@/utils/format-number'

export function CartTotals() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const lines = useCart(({ open }) => open.lines)
  const totals = totalsOf(lines, useSettings().taxRate)

  return (
    <View className="gap-1 border-t border-line pt-1.5">
      {isOverLimit(totals) ? (
        <FieldError error={t('refusals.totalTooLarge')} />
      ) : (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {describeParts(totals).map((part, index) => (
            <Text key={index} tone="muted">
              {part}
            </Text>
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-4">
        <View accessible aria-live="polite" className="min-w-24">
          <Text variant="caption" tone="muted">
            {t('lines.total')}
          </Text>
          <Text testID="cart-total" variant="total">
            {formatMoney(totals.totalCents)}
          </Text>
        </View>
        <Button
          size="large"
          className="flex-1"
          label={t('register.charge')}
          disabled={lines.length === 0 || isOverLimit(totals)}
          onPress={() => navigation.navigate('Checkout')}
        />
      </View>
    </View>
  )
}
