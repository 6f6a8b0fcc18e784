import * as z from 'zod'

import { LIMITS } from '@/constants/limits.constant'
import { t } from '@/i18n'
import { readPhone } from '@/rules/phone'
import {
  readCount,
  readMoney,
  readRate,
  type Reading,
} from '@/rules/typed-number'
import { formatCount, formatMoney, formatRate } from '@/utils/format-number'
import { tidy } from '@/utils/text'

// Each field takes what was typed and gives the value to store.

const NUMBERS = {
  money: { read: readMoney, format: formatMoney },
  rate: { read: readRate, format: formatRate },
  count: { read: readCount, format: formatCount },
}

function numberField(kind: keyof typeof NUMBERS, min: number, max: number) {
  const { read, format } = NUMBERS[kind]
  const causeOf = (reading: Reading) => {
    if (typeof reading === 'string') return t(`validation.${kind}.${reading}`)
    return reading < min
      ? t('validation.tooSmall', { min: format(min) })
      : t('validation.tooLarge', { max: format(max) })
  }
  return z.string().transform((text, context) => {
    const value = read(text)
    if (typeof value === 'number' && value >= min && value <= max) return value
    context.addIssue(causeOf(value))
    return z.NEVER
  })
}

export const moneyField = numberField('money', 0, LIMITS.cents)

export const signedMoneyField = numberField(
  'money',
  -LIMITS.cents,
  LIMITS.cents,
)

export const rateField = numberField('rate', 0, LIMITS.taxRate)

export const countField = (min: number, max: number) =>
  numberField('count', min, max)

const textUpTo = (max: number) =>
  z.string().max(max, t('validation.tooLong', { max: formatCount(max) }))

export const nameField = (max: number = LIMITS.name) =>
  z
    .string()
    .transform(tidy)
    .pipe(textUpTo(max).min(1, t('validation.nameMissing')))

export const noteField = z.string().trim().pipe(textUpTo(LIMITS.note))

export const phoneField = z
  .string()
  .transform(readPhone)
  .pipe(z.string(t('validation.phone')))

/** Lets a field be left blank, which gives null. */
export const orBlank = <Value>(field: z.ZodType<Value, string>) =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable())
