import { BareList, type ListProps } from '@/components/layout/list'
import type { Item } from '@/types/menu.type'

const PADDING = { padding: 12 }

const idOf = (item: Item) => item.id

interface ItemGridProps extends ListProps<Item> {
  width: number
  minTileWidth: number
}

export function ItemGrid({ width, minTileWidth, ...list }: ItemGridProps) {
  const columns = Math.floor((width - 2 * PADDING.padding) / minTileWidth)
  return (
    <BareList
      contentContainerStyle={PADDING}
      keyExtractor={idOf}
      numColumns={Math.max(2, columns)}

      {...list}
    />
  )
}
