import * as z from 'zod'

import { t } from '@/i18n'
import { moneyField, nameField, orBlank } from '@/schemas/field.schema'
import type { Line } from '@/types/line.type'

/** At the register a name can be skipped; a baker reading an order needs one. */
export const customLineSchema = (needsName: boolean) =>
  z
    .object({
      unitPriceCents: moneyField,
      name: needsName ? nameField() : orBlank(nameField()),
      taxable: z.boolean(),
    })
    .transform(({ name, ...line }): Line => ({
      ...line,
      name: name ?? t('lines.custom.defaultName'),
      itemId: null,
      qty: 1,
    }))
