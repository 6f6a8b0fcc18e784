import type { Line } from '@/types/line.type'
import type { Payment, Tender } from '@/types/payment.type'
import type { Sale } from '@/types/sale.type'
import type { StockMove } from '@/types/stock.type'

export interface SaleRevision {
  revision: number
  revisedAt: number
  kind: 'edit' | 'void'
  reason: string
  saleBefore: Sale
  stockMoved: StockMove[]
}

/** A sale with all that has happened to it. */
export interface SaleRecord {
  sale: Sale
  payments: Payment[]
  revisions: SaleRevision[]
  /** By item id, the units it took from stock and has not put back. */
  stockTaken: Record<string, number>
}

/** The owner's choices for one edit or void. */
export interface RevisionChoices {
  writeBack: boolean
  /** False when only the record of an earlier day was wrong. */
  moneyMovesNow: boolean
}

export interface EditedLine extends Line {
  /** Null for a line that is being added. */
  position: number | null
}

export interface SaleEdit extends RevisionChoices, Tender {
  /** A line is removed by leaving it out, or by a quantity of 0. */
  lines: EditedLine[]
  note: string
}

export interface SaleVoid extends RevisionChoices {
  keepDeposit: boolean
  reason: string
}

/** The sale as the owner last saw it. */
export type SaleVersion = Pick<Sale, 'number' | 'revision'>
