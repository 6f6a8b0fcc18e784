import type { Line } from '@/types/line.type'
import type { PaymentMethod } from '@/types/payment.type'
import type { Period } from '@/types/period.type'
import type { Takings } from '@/types/report.type'
import type { Sale } from '@/types/sale.type'

export interface SaleFilter {
  search?: string
  method?: PaymentMethod
  mark?: 'edited' | 'voided'
  period?: Period
}

export interface ListedSale extends Pick<
  Sale,
  | 'number'
  | 'createdAt'
  | 'totalCents'
  | 'method'
  | 'status'
  | 'editedAt'
  | 'orderNumber'
> {
  lines: Pick<Line, 'name' | 'qty'>[]
  /** The whole day that the sale fell on, whatever the filter. */
  day: Period & Takings
}
