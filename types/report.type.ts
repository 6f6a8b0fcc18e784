import type { PaymentMethod } from '@/types/payment.type'
import type { Period, StepUnit } from '@/types/period.type'

export interface ItemSales {
  itemId: string | null
  name: string
  qty: number
  salesCents: number
}

export interface Takings {
  revenueCents: number
  taxCents: number
  saleCount: number
}

export interface Report extends Takings {
  chart: { unit: StepUnit; bars: (Period & Takings)[] }
  /** Revenue less tax. */
  netSalesCents: number
  itemsSold: number
  averageSaleCents: number
  byMethod: Record<PaymentMethod, number>
  topItems: ItemSales[]
  /** Deposits kept on orders that made no sale. Not part of revenue. */
  keptDepositsCents: number
}

/** What the database gives for one stretch of a report's period. */
export interface ReportPart extends Pick<Report, 'keptDepositsCents'> {
  bars: Report['chart']['bars']
  items: ItemSales[]
  payments: { method: PaymentMethod; amountCents: number }[]
}

export interface ExpectedCash {
  salesCents: number
  depositsCents: number
  /** Zero or negative. */
  givenBackCents: number
  totalCents: number
}
