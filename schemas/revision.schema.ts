import * as z from 'zod'

import { PAYMENT_METHODS } from '@/constants/payment.constant'
import { cashToAskFor } from '@/rules/revision'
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
      const cashCents =
        dueCents === null ? null : readCash(cash, dueCents, context)
      return { ...edit, cashCents }
    })
