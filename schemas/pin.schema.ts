import * as z from 'zod'

import { PIN } from '@/constants/pin.constant'
import { t } from '@/i18n'
import { searchKey } from '@/utils/text'

const DIGITS = new RegExp(`^\\d{${PIN.minLength},${PIN.maxLength}}$`)

export const pinSchema = z.object({
  pin: z.string().regex(DIGITS, t('pin.invalid')),
})

export const newPinSchema = pinSchema
  .extend({ pinAgain: z.string() })
  .refine(({ pin, pinAgain }) => pin === pinAgain, {
    // Also when another field is wrong, so that all is told at once.
    when: () => true,
    path: ['pinAgain'],
    error: t('pin.new.mismatch'),
  })

export type NewPinFields = z.input<typeof newPinSchema>

export const NO_PIN: NewPinFields = { pin: '', pinAgain: '' }

export const eraseWordField = z
  .string()
  .refine(
    (typed) => searchKey(typed) === searchKey(t('pin.erase.word')),
    t('pin.erase.wrongWord'),
  )
