export const SETTINGS = {
  businessName: 'Larkspur Lane Bakery',
  taxRate: 8250,
  receiptFooter: 'Thank you! Baked fresh daily, 7 AM to 5 PM.',
}

export type SampleSize = 'weeks' | 'year' | 'decade'

export interface Scale {
  /** Today included. */
  days: number
  salesPerDay: number
  items: number
  /** Orders besides those that are written out in `recent-orders.ts`. */
  pastOrders: number
  openOrders: number
}

const BUSY = { salesPerDay: 300, items: 200, openOrders: 300 }

export const SCALES: Record<SampleSize, Scale> = {
  weeks: {
    days: 36,
    salesPerDay: 55,
    items: 24,
    pastOrders: 12,
    openOrders: 0,
  },
  year: { ...BUSY, days: 365, pastOrders: 2_000 },
  decade: { ...BUSY, days: 3_653, pastOrders: 20_000 },
}
