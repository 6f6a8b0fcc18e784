/** What a cart, a sale and a pre-order all list. */
export interface Line {
  /** Null for something that is not on the menu. */
  itemId: string | null
  name: string
  unitPriceCents: number
  taxable: boolean
  qty: number
}

export interface Totals {
  subtotalCents: number
  /** Thousandths of a percent: 8.25% is 8250. */
  taxRate: number
  taxCents: number
  totalCents: number
}
