import * as z from 'zod'

import { LIMITS } from '@/constants/limits.constant'
import { PURCHASE_CATEGORIES } from '@/constants/purchase.constant'
import { t } from '@/i18n'
import { storedPhoto } from '@/rules/photo'
import { parseReceipt } from '@/rules/scan/receipt'
import { moneyField, nameField, signedMoneyField } from '@/schemas/field.schema'
import type { DayKey } from '@/types/period.type'
import type { Photo } from '@/types/photo.type'
import type { Purchase, PurchaseLine } from '@/types/purchase.type'
import { plainMoney } from '@/utils/format-number'

export const purchaseSchema = (today: DayKey) =>
  z.object({
    vendor: nameField(),
    purchasedOn: z
      .string()
      .nullable()
      .pipe(
        z
          .string(t('purchases.form.noDate'))
          .refine((day) => day <= today, t('purchases.form.futureDate')),
      ),
    totalCents: moneyField,
    category: z.enum(PURCHASE_CATEGORIES),
    // A coupon is a line with a negative amount.
    lines: z.array(
      z.object({ description: nameField(), amountCents: signedMoneyField }),
    ),
    photo: z.custom<Photo | null>(),
    ocrText: z.string().nullable(),
  })

export type PurchaseFields = z.input<ReturnType<typeof purchaseSchema>>

export const NO_PURCHASE: PurchaseFields = {
  vendor: '',
  purchasedOn: null,
  totalCents: '',
  category: 'ingredients',
  lines: [],
  photo: null,
  ocrText: null,
}

const fieldsOfLine = ({ description, amountCents }: PurchaseLine) => ({
  description: description.slice(0, LIMITS.name),
  amountCents: plainMoney(amountCents),
})

export const fieldsOfPurchase = (purchase: Purchase): PurchaseFields => ({
  ...purchase,
  totalCents: plainMoney(purchase.totalCents),
  lines: purchase.lines.map(fieldsOfLine),
  photo: storedPhoto(purchase.photoName),
})

/** What was not found on the receipt is left for the owner. */
export function fieldsOfScan(
  temporaryUri: string,
  rows: string[],
): PurchaseFields {
  const { vendor, date, totalCents, lines } = parseReceipt(rows)
  return {
    ...NO_PURCHASE,
    vendor: vendor ?? '',
    purchasedOn: date,
    totalCents: totalCents === null ? '' : plainMoney(totalCents),
    lines: lines.map(fieldsOfLine),
    photo: { temporaryUri },
    ocrText: rows.join('\n') || null,
  }
}
