import * as z from 'zod'

import { nameField, noteField, rateField } from '@/schemas/field.schema'
import { newPinSchema } from '@/schemas/pin.schema'

const business = z.object({ businessName: nameField(), taxRate: rateField })

export type BusinessFields = z.input<typeof business>

export const setupSchema = newPinSchema.safeExtend(business.shape)

export const settingsSchema = business.extend({ receiptFooter: noteField })
