import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountStepper } from '@/components/form/count-stepper'
import { ItemPhoto } from '@/components/menu/item-photo'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Pill } from '@/components/ui/pill'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { LIMITS } from '@/constants/limits.constant'
import { useAdjustStock, useUpdateItem } from '@/hooks/use-items'
import { isLowStock } from '@/rules/stock'
import { describeMargin } from '@/rules/wording'
import type { Item } from '@/types/menu.type'
import { formatMoney } from '@/utils/format-number'

/** What changes each morning, without opening the item. */
function MorningControls({ item }: { item: Item }) {
  const { t } = useTranslation()
  const update = useUpdateItem()
  const adjust = useAdjustStock()
  const { id, name, stockCount } = item

  if (item.archived) {
    return (
      <Button
        variant="link"
        icon="rotate-ccw"
        label={t('menu.restore')}
        onPress={() => update.run({ id, archived: false })}
      />
    )
  }
  return (
    <View className="flex-row items-center justify-between gap-2">
      <SwitchRow
        label={t('common.today')}
        aria-label={`${t('menu.availableToday')}: ${name}`}
        value={item.availableToday}
        onChange={(availableToday) => update.run({ id, availableToday })}
      />
      {stockCount === null ? (
        <Text variant="caption" tone="muted">
          {t('menu.notTracked')}
        </Text>
      ) : (
        <CountStepper
          name={name}
          label={t('menu.form.stockCount')}
          value={stockCount}
          min={Math.min(0, stockCount)}
          max={LIMITS.stock}
          onStep={(delta) => adjust.run({ itemId: id, delta })}
          onChange={(count) => update.run({ id, stockCount: count })}
        />
      )}
    </View>
  )
}

export const ItemRow = memo(function ItemRow({ item }: { item: Item }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Card testID="item-row" className="mb-3 gap-1 pb-1 pt-3">
      <Touchable
        className="flex-row items-center gap-3 pb-2"
        onPress={() => navigation.navigate('ItemForm', { id: item.id })}
      >
        <ItemPhoto item={item} className="size-12" />
        <View className="flex-1">
          <Text variant="title">{item.name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" tone="accent">
              {formatMoney(item.priceCents)}
            </Text>
            <Text
              variant="caption"
              tone={item.unitCostCents > item.priceCents ? 'danger' : 'muted'}
            >
              {`${t('menu.form.margin')} ${describeMargin(item)}`}
            </Text>
            {isLowStock(item) && <Pill tone="danger" label={t('menu.low')} />}
          </View>
        </View>
        <Icon name="chevron-right" tone="muted" size={16} />
      </Touchable>
      <Divider />
      <MorningControls key={item.id} item={item} />
    </Card>
  )
})
