import * as z from 'zod'

import { t } from '@/i18n'
import { moneyField, nameField, orBlank } from '@/schemas/field.schema'
import type { Line } from '@/types/line.type'

export const customLineSchema = z
  .object({
    unitPriceCents: moneyField,
    name: orBlank(nameField()),
    taxable: z.boolean(),
  })
  .transform(({ name, ...line }): Line => ({
    ...line,
    name: name ?? t('lines.custom.defaultName'),
    itemId: null,
    qty: 1,
  }))
