import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DeleteButton } from '@/components/form/delete-button'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useCart, useCartActions } from '@/hooks/use-cart'
import { useToday } from '@/hooks/use-clock'
import { useSettings } from '@/hooks/use-settings'
import { totalsOf } from '@/rules/totals'
import { describeLines } from '@/rules/wording'
import { formatMoment } from '@/utils/format-date'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

export function HeldCartsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const today = useToday()
  const { taxRate } = useSettings()
  const held = useCart((state) => state.held)
  const { resume, discard } = useCartActions()

  return (
    <Sheet title={t('register.held.title')} onClose={onClose}>
      {held.length === 0 && <Text tone="muted">{t('register.held.none')}</Text>}
      {held.map((cart) => {
        const name = describeLines(cart.lines) || t('register.held.emptied')
        return (
          <View key={cart.id} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" tone="muted">
                {dotted(
                  formatMoney(totalsOf(cart.lines, taxRate).totalCents),
                  cart.heldAt !== null && formatMoment(cart.heldAt, today),
                )}
              </Text>
            </View>
            <DeleteButton
              name={t('register.held.thisCart')}
              body={name}
              onDelete={() => discard(cart)}
            />
            <Button
              label={t('register.held.resume')}
              onPress={() => {
                resume(cart)
                onClose()
              }}
            />
          </View>
        )
      })}
    </Sheet>
  )
}
