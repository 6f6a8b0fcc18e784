import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { List } from '@/components/layout/list'
import { ItemPhoto } from '@/components/menu/item-photo'
import { Button } from '@/components/ui/button'
import { DialogFrame } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useItems } from '@/hooks/use-items'
import type { Item } from '@/types/menu.type'
import { formatMoney } from '@/utils/format-number'
import { matchesSearch } from '@/utils/text'

interface ItemPickerDialogProps {
  onPick: (item: Item) => void
  onClose: () => void
}

/** Offers the whole menu, whether or not an item is available today. */
export function ItemPickerDialog({ onPick, onClose }: ItemPickerDialogProps) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const items = useItems().filter(
    (item) => !item.archived && matchesSearch(item.name, search),
  )

  function pick(item: Item) {
    onClose()
    onPick(item)
  }

  return (
    <DialogFrame title={t('lines.pick')} onClose={onClose}>
      <SearchField
        label={t('menu.search')}
        className="mx-4"
        value={search}
        onChange={setSearch}
      />
      <View className="-mt-3 h-96 shrink">
        <List
          data={items}
          keyExtractor={(item) => item.id}
          ListEmptyComponent={
            <EmptyState icon="search" title={t('menu.noMatch')} />
          }
          renderItem={({ item }) => (
            <Touchable
              className="flex-row items-center gap-3 py-1.5"
              onPress={() => pick(item)}
            >
              <ItemPhoto item={item} className="size-11" />
              <Text variant="strong" className="flex-1">
                {item.name}
              </Text>
              <Text variant="strong" tone="accent">
                {formatMoney(item.priceCents)}
              </Text>
            </Touchable>
          )}
        />
      </View>
      <Button
        variant="outline"
        className="mx-5"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </DialogFrame>
  )
}
