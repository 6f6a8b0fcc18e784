import * as z from 'zod'

import { PAYMENT_METHODS } from '@/constants/payment.constant'
import { cashKept, cashToAskFor } from '@/rules/revision'
import { totalsOf } from '@/rules/totals'
import { readCash } from '@/schemas/checkout.schema'
import { noteField } from '@/schemas/field.schema'
import type { EditedLine, SaleRecord } from '@/types/revision.type'

export const voidSchema = z.object({
  reason: noteField,
  keepDeposit: z.boolean(),
})

export const saleEditSchema = (record: SaleRecord) =>
  z
    .object({
      lines: z.custom<EditedLine[]>(),
      method: z.enum(PAYMENT_METHODS),
      cash: z.string(),
      note: noteField,
    })
    .transform(({ cash, ...edit }, context) => {
      const { totalCents } = totalsOf(edit.lines, record.sale.taxRate)
      const dueCents = cashToAskFor(record, totalCents, edit)
      if (dueCents === null) return { ...edit, cashCents: null }
      const keptCents = cashKept(record.sale)
      const cashCents =
        keptCents + readCash(cash, dueCents - keptCents, context)
      return { ...edit, cashCents }
    })
