import type { Device } from '@/ports/device.port'
import type { Database } from '@/repositories/database'
import { createItems, updateItem } from '@/repositories/item.repository'
import type { ItemValues } from '@/schemas/item.schema'
import { saveWithPhoto } from '@/services/photo.service'
import type { Item } from '@/types/menu.type'

interface ItemSave {
  /** The item as it stands, before these values. */
  item: Item
  isNew: boolean
  values: ItemValues & Pick<Item, 'archived'>
}

export function saveItem(
  db: Database,
  { item, isNew, values: { photo, ...values } }: ItemSave,
  device: Device,
) {
  // An untouched count is left alone, in case a sale is being saved just now.
  const stockCount =
    values.stockCount === item.stockCount ? undefined : values.stockCount

  return saveWithPhoto(
    device,
    { photo, oldName: item.photoName },
    (photoName) =>
      isNew
        ? createItems(db, [{ ...item, ...values, photoName }])
        : updateItem(db, {
            id: item.id,
            ...values,
            photoName,
            stockCount,
          }),
  )
}
