import type { Line, Totals } from '@/types/line.type'
import type { PaymentMethod, Tender } from '@/types/payment.type'
import type { StockAlert } from '@/types/stock.type'

export interface SaleLine extends Line {
  /** Identifies the line within its sale. */
  position: number
  unitCostCents: number
}

export interface Sale extends Totals {
  id: string
  number: number
  createdAt: number
  method: PaymentMethod
  tenderedCents: number | null
  receiptPhone: string | null
  status: 'completed' | 'voided'
  orderNumber: number | null
  /** How much of it the pre-order's deposits pay. */
  depositCents: number
  editedAt: number | null
  note: string
  /** How many times it has been edited or voided. */
  revision: number
  lines: SaleLine[]
}

export interface SaleDraft extends Tender {
  /** Chosen before saving, so that saving twice makes one sale. */
  id: string
  lines: Line[]
  taxRate: number
  receiptPhone: string | null
}

export interface SaleOutcome {
  sale: Sale
  stockAlerts: StockAlert[]
  /** What its deposits came to above the total, which goes back at pickup. */
  overpaidCents?: number
}

export interface FinishedSale extends SaleOutcome {
  /** The receipt phone as typed at Checkout, which may not be valid. */
  typedPhone: string
}
