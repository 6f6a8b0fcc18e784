import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TabHeader } from '@/components/layout/tab-header'
import { AllergenTags } from '@/components/menu/allergen-tags'
import { ItemGrid } from '@/components/menu/item-grid'
import { ItemPhoto } from '@/components/menu/item-photo'
import { ShelfChips } from '@/components/menu/shelf-chips'
import { PinCheck } from '@/components/pin/pin-check'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useBackButton } from '@/hooks/use-back-button'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useSettings, useUpdateSettings } from '@/hooks/use-settings'
import { useShelf } from '@/hooks/use-shelf'
import type { Item } from '@/types/menu.type'
import { formatMoney } from '@/utils/format-number'

const TILE_WIDTH = 180

function MenuCard({ item }: { item: Item }) {
  return (
    <Card
      accessible
      tabIndex={0}
      testID="menu-card"
      className="m-1 flex-1 gap-2 p-2"
    >
      <ItemPhoto item={item} className="aspect-[4/3] w-full" />
      <View className="px-1">
        <Text variant="title">{item.name}</Text>
        <Text variant="title" tone="accent">
          {formatMoney(item.priceCents)}
        </Text>
      </View>
      <AllergenTags allergens={item.allergens} />
    </Card>
  )
}

function LeaveDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const update = useUpdateSettings()
  return (
    <Dialog
      title={t('customer.leave.title')}
      error={update.error}
      onClose={onClose}
    >
      <PinCheck
        submitLabel={t('customer.leave.confirm')}
        onVerified={() => update.run({ customerMode: false })}
      />
    </Dialog>
  )
}

export function CustomerMenuScreen() {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const { businessName } = useSettings()
  const shelf = useShelf()
  const leaving = useDisclosure()
  useBackButton(leaving.open)

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <TabHeader
        title={businessName}
        actions={
          <IconButton
            icon="lock"
            label={t('customer.leave.open')}
            onPress={leaving.open}
          />
        }
      >
        <ShelfChips shelf={shelf} />
      </TabHeader>
      <ItemGrid
        subject={shelf.categoryId ?? ''}
        data={shelf.shown}
        width={width}
        minTileWidth={TILE_WIDTH}
        renderItem={({ item }) => <MenuCard item={item} />}
        ListEmptyComponent={
          <EmptyState icon="coffee" title={t('customer.none')} />
        }
      />
      {leaving.isOpen && <LeaveDialog onClose={leaving.close} />}
    </View>
  )
}
