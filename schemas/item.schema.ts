import * as z from 'zod'

import { LIMITS } from '@/constants/limits.constant'
import { isMajorAllergen, withTypedAllergens } from '@/rules/allergens'
import { storedPhoto } from '@/rules/photo'
import {
  countField,
  moneyField,
  nameField,
  noteField,
  orBlank,
} from '@/schemas/field.schema'
import type { Item } from '@/types/menu.type'
import type { Photo } from '@/types/photo.type'
import { plainMoney } from '@/utils/format-number'

const orZero = (field: z.ZodType<number, string>) =>
  orBlank(field).transform((value) => value ?? 0)

export const itemSchema = z
  .object({
    photo: z.custom<Photo | null>(),
    name: nameField(),
    categoryId: z.string().nullable(),
    priceCents: moneyField,
    unitCostCents: orZero(moneyField),
    taxable: z.boolean(),
    stockCount: orBlank(countField(-LIMITS.stock, LIMITS.stock)),
    lowStockThreshold: orZero(countField(0, LIMITS.stock)),
    availableToday: z.boolean(),
    allergens: z.array(z.string()),
    otherAllergens: noteField,
  })
  .transform(({ allergens, otherAllergens, ...item }) => ({
    ...item,
    allergens: withTypedAllergens(allergens, otherAllergens),
  }))

export type ItemFields = z.input<typeof itemSchema>

export type ItemValues = z.output<typeof itemSchema>

export const fieldsOfItem = (item: Item, isNew: boolean): ItemFields => ({
  photo: storedPhoto(item.photoName),
  name: item.name,
  categoryId: item.categoryId,
  priceCents: isNew ? '' : plainMoney(item.priceCents),
  unitCostCents: isNew ? '' : plainMoney(item.unitCostCents),
  taxable: item.taxable,
  stockCount: String(item.stockCount ?? ''),
  lowStockThreshold: isNew ? '' : String(item.lowStockThreshold),
  availableToday: item.availableToday,
  allergens: item.allergens.filter(isMajorAllergen),
  otherAllergens: item.allergens
    .filter((name) => !isMajorAllergen(name))
    .join(', '),
})
