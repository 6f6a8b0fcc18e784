import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { TabHeader } from '@/components/layout/tab-header'
import { ShelfChips } from '@/components/menu/shelf-chips'
import { CART_WIDTH, CartPanel } from '@/components/register/cart-panel'
import { RegisterActions } from '@/components/register/register-actions'
import { TileGrid } from '@/components/register/tile-grid'
import { useCart, useCartsFollowMenu } from '@/hooks/use-cart'
import { useIsWide } from '@/hooks/use-screen-size'
import { useShelf } from '@/hooks/use-shelf'
import { cn } from '@/utils/cn'

export function RegisterScreen() {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const shelf = useShelf()
  const isWide = useIsWide()
  useCartsFollowMenu()

  // The next customer starts from the whole shelf.
  const { setSearch } = shelf
  const cartId = useCart(({ open }) => open.id)
  useEffect(() => setSearch(null), [cartId, setSearch])

  return (
    <>
      <TabHeader
        title={t('tabs.Register')}
        search={{
          label: t('menu.search'),
          value: shelf.search,
          onChange: setSearch,
        }}
        actions={<RegisterActions />}
      >
        <ShelfChips shelf={shelf} />
      </TabHeader>
      <View className={cn('flex-1', isWide && 'flex-row')}>
        <TileGrid
          subject={shelf.categoryId ?? shelf.search ?? ''}
          items={shelf.shown}
          width={isWide ? width - CART_WIDTH : width}
        />
        <CartPanel isBeside={isWide} />
      </View>
    </>
  )
}
