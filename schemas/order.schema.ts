import * as z from 'zod'

import { PAYMENT_METHODS } from '@/constants/payment.constant'
import { t } from '@/i18n'
import { isOverLimit, totalsOf } from '@/rules/totals'
import {
  moneyField,
  nameField,
  noteField,
  orBlank,
  phoneField,
} from '@/schemas/field.schema'
import type { Line } from '@/types/line.type'
import type { Deposit } from '@/types/order.type'
import { formatMoney } from '@/utils/format-number'

const depositFields = z.object({
  amount: orBlank(moneyField),
  method: z.enum(PAYMENT_METHODS).nullable(),
})

export type DepositFields = z.input<typeof depositFields>

export const NO_DEPOSIT: DepositFields = { amount: '', method: null }

/** No method is assumed, since a wrong one would put the drawer out. */
function readDeposit(
  { amount, method }: z.output<typeof depositFields>,
  maxCents: number,
  context: z.RefinementCtx,
): Deposit | null {
  const refuse = (field: keyof DepositFields, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message })

  if (!amount) return null
  if (amount > maxCents) {
    refuse('amount', t('validation.tooLarge', { max: formatMoney(maxCents) }))
  }
  if (!method) refuse('method', t('checkout.noMethod'))
  return method && { amountCents: amount, method }
}

export const paymentSchema = (balanceCents: number) =>
  depositFields
    .transform((fields, context) => readDeposit(fields, balanceCents, context))
    .pipe(
      z.custom<Deposit>(Boolean, {
        path: ['amount'],
        error: t('validation.money.empty'),
      }),
    )

export const orderSchema = (taxRate: number) =>
  depositFields
    .extend({
      customerName: nameField(),
      phone: orBlank(phoneField),
      pickupAt: z.number(),
      lines: z
        .array(z.custom<Line>())
        .min(1, t('refusals.noLines'))
        .refine(
          (lines) => !isOverLimit(totalsOf(lines, taxRate)),
          t('refusals.totalTooLarge'),
        ),
      notes: noteField,
    })
    .transform(({ amount, method, ...details }, context) => {
      const { totalCents } = totalsOf(details.lines, taxRate)
      const deposit = readDeposit({ amount, method }, totalCents, context)
      return { ...details, deposit }
    })

export type OrderFields = z.input<ReturnType<typeof orderSchema>>

export type OrderValues = z.output<ReturnType<typeof orderSchema>>
