// Intl's output varies between phones, and these figures go on receipts.

const sign = (value: number) => (value < 0 ? '−' : '')

const groupThousands = (digits: string) =>
  digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',')

/** 125000 → "1250.00", for a text field or a spreadsheet. */
export const plainMoney = (cents: number) => (cents / 100).toFixed(2)

/** −125000 → "−$1,250.00" */
export const formatMoney = (cents: number) =>
  `${sign(cents)}$${groupThousands(plainMoney(Math.abs(cents)))}`

/** −1250 → "−1,250" */
export const formatCount = (count: number) =>
  sign(count) + groupThousands(String(Math.abs(count)))

/** 8250 → "8.25", for a text field or a spreadsheet. */
export const plainRate = (rate: number) => String(rate / 1000)

export const formatRate = (rate: number) => `${plainRate(rate)}%`

/** 2000 → "$20" */
export const formatDollars = (cents: number) =>
  formatMoney(cents).replace(/\.00$/, '')

/** To a tenth of a percent, or a dash for a share of nothing. */
export function formatShare(part: number, whole: number) {
  if (whole === 0) return '—'
  const tenths = Math.round((1000 * part) / whole)
  return `${sign(tenths)}${Math.abs(tenths) / 10}%`
}
