import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { List } from '@/components/layout/list'
import { TabHeader } from '@/components/layout/tab-header'
import { ItemRow } from '@/components/menu/item-row'
import { Button } from '@/components/ui/button'
import { ChipChoice, ChipRow } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import {
  MENU_FILTERS,
  useMenuList,
  type MenuFilter,
} from '@/hooks/use-menu-list'

function MenuTools() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="mb-3 flex-row gap-3">
      <Button
        variant="outline"
        icon="tag"
        className="flex-1"
        label={t('menu.categories.title')}
        onPress={() => navigation.navigate('Categories')}
      />
      <Button
        variant="outline"
        icon="camera"
        className="flex-1"
        label={t('menu.scan.title')}
        onPress={() => navigation.navigate('MenuScan', {})}
      />
    </View>
  )
}

export function MenuScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [filter, setFilter] = useState<MenuFilter>('all')
  const [typed, setTyped] = useState<string | null>(null)
  const search = typed ?? ''
  const items = useMenuList(filter, search)
  const addItem = () => navigation.navigate('ItemForm', {})

  return (
    <>
      <TabHeader
        title={t('menu.title')}
        search={{ label: t('menu.search'), value: typed, onChange: setTyped }}
        actions={
          <IconButton
            icon="plus"
            fill="primary"
            label={t('menu.form.new')}
            onPress={addItem}
          />
        }
      >
        <ChipRow>
          <ChipChoice
            values={MENU_FILTERS}
            value={filter}
            labelOf={(value) => t(`menu.filter.${value}`)}
            onChange={setFilter}
          />
        </ChipRow>
      </TabHeader>
      <List
        data={items}
        subject={filter + search}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} />}
        ListHeaderComponent={MenuTools}
        ListEmptyComponent={
          <EmptyState
            icon="book-open"
            title={search ? t('menu.noMatch') : t(`menu.none.${filter}`)}
          >
            {filter === 'all' && (
              <Button label={t('lines.addItem')} onPress={addItem} />
            )}
          </EmptyState>
        }
      />
    </>
  )
}
