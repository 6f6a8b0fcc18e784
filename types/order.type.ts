import type { Line } from '@/types/line.type'
import type { Payment, PaymentMethod } from '@/types/payment.type'
import type { Sale } from '@/types/sale.type'

export type OrderStatus =
  'pending' | 'confirmed' | 'ready' | 'completed' | 'cancelled'

export interface Customer {
  customerName: string
  phone: string | null
}

/** What staff write down. */
export interface OrderDetails extends Customer {
  pickupAt: number
  notes: string
  lines: Line[]
}

export interface Order extends OrderDetails {
  number: number
  status: OrderStatus
  createdAt: number
  confirmedAt: number | null
  readyAt: number | null
  /** When it was completed or cancelled, and the tax rate then. */
  closedAt: number | null
  closedTaxRate: number | null
  /** Deposits taken, less what was given back. */
  depositCents: number
  keptCents: number
  saleNumber: number | null
  saleStatus: Sale['status'] | null
}

export interface OrderRecord extends Order {
  payments: Payment[]
}

export interface Deposit {
  amountCents: number
  method: PaymentMethod
}

export type OrderScope = 'open' | 'today' | 'tomorrow' | 'past'
