import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ItemPhoto } from '@/components/menu/item-photo'
import { CountBadge } from '@/components/ui/count-badge'
import { Pill } from '@/components/ui/pill'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useAddToCart, useQtyInCart } from '@/hooks/use-cart'
import { lineOfItem } from '@/rules/menu'
import { isLowStock } from '@/rules/stock'
import type { Item } from '@/types/menu.type'
import { formatCount, formatMoney } from '@/utils/format-number'

/** Apart from the tile, so that a tap redraws only this. */
function InCartMark({ itemId }: { itemId: string }) {
  const qty = useQtyInCart(itemId)
  if (qty === 0) return null
  return (
    <View className="absolute inset-0 rounded-2xl border-2 border-primary">
      <CountBadge count={qty} className="right-1.5 top-1.5" />
    </View>
  )
}

interface ItemTileProps {
  item: Item
  onShowAllergens: (item: Item) => void
}

export const ItemTile = memo(function ItemTile({
  item,
  onShowAllergens,
}: ItemTileProps) {
  const { t } = useTranslation()
  const addToCart = useAddToCart()
  return (
    <Touchable
      testID="item-tile"
      accessibilityHint={t('register.tileHint')}
      className="m-1 flex-1 rounded-2xl bg-card p-1.5 web:select-none"
      onPress={() => addToCart(lineOfItem(item))}
      onLongPress={() => onShowAllergens(item)}
    >
      <ItemPhoto item={item} className="aspect-[3/2] w-full" />
      <View className="grow justify-between px-1 pb-0.5 pt-1.5">
        <Text
          variant="strong"
          numberOfLines={3}
          className="text-[13px] leading-[17px]"
        >
          {item.name}
        </Text>
        <Text variant="strong" tone="accent">
          {formatMoney(item.priceCents)}
        </Text>
      </View>
      {isLowStock(item) && (
        <Pill
          tone="danger"
          className="absolute left-2 top-2.5"
          label={t('menu.left', { stock: formatCount(item.stockCount ?? 0) })}
        />
      )}
      <InCartMark itemId={item.id} />
    </Touchable>
  )
})
