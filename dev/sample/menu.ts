import { SCALES, type SampleSize } from '@/dev/sample/bakery'
import { FLAVORED_RECIPES } from '@/dev/sample/flavored-recipes'
import { CATEGORIES, HOUSE_RECIPES } from '@/dev/sample/house-recipes'
import { sampleId } from '@/dev/sample/ids'
import { newItem } from '@/rules/menu'
import type { Category, Item } from '@/types/menu.type'

export const SAMPLE_CATEGORIES = CATEGORIES.map((name, index): Category => ({
  id: sampleId('category', index),
  name,
}))

const MENU = [...HOUSE_RECIPES, ...FLAVORED_RECIPES].map(
  ({ category, icon, popularity, ...details }, index) => {
    const photoName = `${icon}.${index + 1}.svg`
    const item: Item = {
      ...newItem(sampleId('item', index + 1)),
      ...details,
      categoryId: sampleId('category', CATEGORIES.indexOf(category)),
      photoName,
    }
    return { item, popularity, photo: { photoName, icon } }
  },
)

export const sampleMenu = (size: SampleSize) =>
  MENU.slice(0, SCALES[size].items)

/** The picture that each item names, and the icon to make it from. */
export const samplePhotos = (size: SampleSize) =>
  sampleMenu(size).map(({ photo }) => photo)

export function itemNamed(name: string) {
  const entry = MENU.find(({ item }) => item.name === name)
  if (!entry) throw new Error(`The sample menu has no ${name}`)
  return entry.item
}
