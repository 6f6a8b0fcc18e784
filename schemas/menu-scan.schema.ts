import * as z from 'zod'

import { hasItemNamed } from '@/rules/menu'
import { parseMenu } from '@/rules/scan/menu'
import { moneyField, nameField } from '@/schemas/field.schema'
import type { Item } from '@/types/menu.type'
import { plainMoney } from '@/utils/format-number'

const typedRow = z.object({
  isTicked: z.boolean(),
  name: z.string(),
  priceCents: z.string(),
  categoryId: z.string().nullable(),
})

const item = z.object({
  name: nameField(),
  priceCents: moneyField,
  categoryId: z.string().nullable(),
})

/** Only ticked rows have to make sense. */
export const menuScanSchema = z
  .object({
    rows: z.array(
      typedRow
        .transform(({ isTicked, ...row }) => (isTicked ? row : null))
        .pipe(item.nullable()),
    ),
  })
  .transform(({ rows }) => ({ items: rows.filter((row) => row !== null) }))

export type MenuScanFields = z.input<typeof menuScanSchema>

/** A name that is on the menu already, or higher up the photo, starts unticked. */
export const fieldsOfMenu = (
  lines: string[],
  menu: Item[],
): MenuScanFields => ({
  rows: parseMenu(lines).items.map(({ name, priceCents }, index, found) => ({
    isTicked: !hasItemNamed([...menu, ...found.slice(0, index)], name),
    name,
    priceCents: plainMoney(priceCents),
    categoryId: null,
  })),
})
