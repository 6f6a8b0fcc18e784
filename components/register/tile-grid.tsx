import { useNavigation } from '@react-navigation/native'
import { memo, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { AllergenTags } from '@/components/menu/allergen-tags'
import { ItemGrid } from '@/components/menu/item-grid'
import { ItemTile } from '@/components/register/item-tile'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useItems } from '@/hooks/use-items'
import { isOnSale } from '@/rules/menu'
import type { Item } from '@/types/menu.type'

const TILE_WIDTH = 112

function NoTiles() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const items = useItems()

  if (items.some(isOnSale)) {
    return <EmptyState icon="search" title={t('menu.noMatch')} />
  }
  const reason = items.length === 0 ? 'noItems' : 'noneToday'
  const mend = () =>
    reason === 'noItems'
      ? navigation.navigate('ItemForm', {})
      : navigation.navigate('Tabs', { screen: 'Menu' })
  return (
    <EmptyState
      icon="shopping-bag"
      title={t(`register.${reason}.title`)}
      body={t(`register.${reason}.body`)}
    >
      <Button label={t(`register.${reason}.action`)} onPress={mend} />
    </EmptyState>
  )
}

interface TileGridProps {
  items: Item[]
  width: number
  subject: string
}

export const TileGrid = memo(function TileGrid({
  items,
  ...grid
}: TileGridProps) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const [asked, setAsked] = useState<Item | null>(null)
  const renderTile = useCallback(
    ({ item }: { item: Item }) => (
      <ItemTile item={item} onShowAllergens={setAsked} />
    ),
    [],
  )

  return (
    <View className="flex-1">
      <ItemGrid
        data={items}
        {...grid}
        minTileWidth={TILE_WIDTH * Math.max(1, fontScale)}
        renderItem={renderTile}
        ListEmptyComponent={NoTiles}
      />
      {asked && (
        <Sheet title={asked.name} onClose={() => setAsked(null)}>
          <Text tone="muted">
            {t(asked.allergens.length ? 'menu.contains' : 'menu.noAllergens')}
          </Text>
          <AllergenTags allergens={asked.allergens} />
        </Sheet>
      )}
    </View>
  )
})
