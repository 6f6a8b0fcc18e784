import type { Device } from '@/ports/device.port'
import type { Database } from '@/repositories/database'
import { createItems, updateItem } from '@/repositories/item.repository'
import type { ItemValues } from '@/schemas/item.schema'
import { saveWithPhoto } from '@/services/photo.service'
import type { Item } from '@/types/menu.type'

interface ItemSave {
  /** The item as it was when its form opened. */
  opened: Item
  isNew: boolean
  values: ItemValues & Pick<Item, 'archived'>
}

export function saveItem(
  db: Database,
  { opened, isNew, values: { photo, ...values } }: ItemSave,
  device: Device,
) {
  // An untouched count stays as it is now, since some may have sold meanwhile.
  const recount =
    values.stockCount === opened.stockCount ? undefined : values.stockCount

  return saveWithPhoto(
    device,
    { photo, oldName: opened.photoName },
    (photoName) =>
      isNew
        ? createItems(db, [{ ...opened, ...values, photoName }])
        : updateItem(db, {
            id: opened.id,
            ...values,
            photoName,
            stockCount: recount,
          }),
  )
}
