export const LIMITS = {
  cents: 99_999_999,
  /** Thousandths of a percent. */
  taxRate: 20_000,
  qty: 999,
  stock: 999_999,
  name: 60,
  categoryName: 30,
  note: 2_000,
} as const
