import type { PAYMENT_METHODS } from '@/constants/payment.constant'

export type PaymentMethod = (typeof PAYMENT_METHODS)[number]

/** Money changing hands. Negative when it goes back to the customer. */
export interface Transfer {
  kind: 'sale' | 'deposit' | 'refund' | 'correction'
  method: PaymentMethod
  amountCents: number
  /** Set on a deposit, and on money given back out of one. */
  orderNumber: number | null
}

export interface Payment extends Transfer {
  id: number
  paidAt: number
  saleNumber: number | null
}

/** How the customer pays at Checkout. */
export interface Tender {
  method: PaymentMethod
  /** What was handed over, for cash. */
  cashCents: number | null
}
