import * as z from 'zod'

import { PAYMENT_METHODS } from '@/constants/payment.constant'
import { t } from '@/i18n'
import { readPhone } from '@/rules/phone'
import { moneyField } from '@/schemas/field.schema'
import { formatMoney } from '@/utils/format-number'

/** Reads a form's `cash` field, which has to cover what is due. */
export function readCash(
  text: string,
  dueCents: number,
  context: z.RefinementCtx,
) {
  const { data: cents = 0, error } = moneyField.safeParse(text)
  const short = formatMoney(dueCents - cents)
  if (cents < dueCents) {
    context.addIssue({
      code: 'custom',
      path: ['cash'],
      message: error?.issues[0]?.message ?? t('checkout.isShort', { short }),
    })
  }
  return cents
}

/** A wrong phone number blocks the text, never the sale, so it passes here. */
export const checkoutSchema = (dueCents: number) =>
  z
    .object({
      method: z
        .enum(PAYMENT_METHODS)
        .nullable()
        .pipe(z.enum(PAYMENT_METHODS, t('checkout.noMethod'))),
      cash: z.string(),
      phone: z.string().trim(),
    })
    .transform(({ method, cash, phone }, context) => ({
      method,
      cashCents: method === 'cash' ? readCash(cash, dueCents, context) : null,
      receiptPhone: phone === '' ? null : readPhone(phone),
      typedPhone: phone,
    }))

export type CheckoutFields = z.input<ReturnType<typeof checkoutSchema>>

export type CheckoutPayment = z.output<ReturnType<typeof checkoutSchema>>
