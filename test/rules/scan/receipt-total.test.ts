import { parseReceipt } from '@/rules/scan/receipt'

const totalOf = (...lines: string[]) => parseReceipt(lines).totalCents

test.each([
  'TOTAL',
  'T0TAL',
  'T O T A L',
  'Amount due:',
  '** BALANCE',
  'Total (tax incl)',
  'Carry out',
])('takes the amount captioned %j', (caption) => {
  expect(totalOf('Mixer bowl\t40.00', `${caption}\t31.20`)).toBe(3120)
})

test.each([
  'Total savings',
  'TOTAL TAX',
  'Total tendered',
  'Total discount',
  'Gift card balance',
  'Total qty',
])('is not misled by a larger amount captioned %j', (caption) => {
  expect(totalOf('Total\t31.20', `${caption}\t45.00`)).toBe(3120)
})

test('reads a total without its point or its cents', () => {
  expect(totalOf('Total\t31 20')).toBe(3120)
  expect(totalOf('Total: $31')).toBe(3100)
})

test('trusts subtotal plus tax, and the card, over a misread total', () => {
  expect(
    totalOf('Subtotal\t20.00', 'Tax\t1.60', 'Total\t27.60', 'Visa\t21.60'),
  ).toBe(2160)
})

test('finds an uncaptioned total as tendered minus change', () => {
  expect(totalOf('Eggs\t9.00', '13.40', 'Cash\t20.00', 'Change\t6.60')).toBe(
    1340,
  )
})

test('finds the sum when every caption is illegible', () => {
  expect(totalOf('Sxbiq\t20.00', 'lwx\t1.60', 'Jqiw\t21.60')).toBe(2160)
})

test.each([
  ['tax', 'Sales tax\t1.60', 'Total\t21.60', 2160],
  ['a tip', 'Tip\t4.00', 'Total\t24.00', 2400],
  ['rounding', 'Rounding\t-0.05', 'Total\t19.95', 1995],
  ['a coupon', 'Coupon\t3.00', 'Total\t17.00', 1700],
])('takes the total that follows %s', (_, adjustment, total, cents) => {
  expect(totalOf('Total\t20.00', adjustment, total)).toBe(cents)
})

test('takes an amount that slipped off the row of its caption', () => {
  expect(totalOf('Eggs\t9.00', 'Total', '$13.40')).toBe(1340)
  expect(totalOf('Eggs\t9.00', '$13.40', 'Total')).toBe(1340)
})

test('leaves cash back out of the total', () => {
  expect(totalOf('Total\t13.40', 'Debit\t53.40', 'Cash back\t40.00')).toBe(1340)
})

test('keeps the total of a bill that is paid off', () => {
  expect(totalOf('Total\t13.40', 'Paid\t13.40', 'Balance due\t0.00')).toBe(1340)
})

test('ignores the totals of a tip guide and of a tax table', () => {
  expect(totalOf('Total\t20.00', '20% tip 4.00 total 24.00')).toBe(2000)
  expect(totalOf('Total\t21.60', 'Tax summary', 'Total\t20.00\t1.60')).toBe(
    2160,
  )
})

test('takes the subtotal of a torn receipt only if it shows no tax', () => {
  expect(totalOf('Subtotal\t20.00', 'Tax\t0.00')).toBe(2000)
  expect(totalOf('Subtotal\t20.00', 'Tax\t1.60')).toBeNull()
})

test('leaves the total empty when none is printed', () => {
  expect(totalOf('Eggs\t9.00', 'Milk\t4.40')).toBeNull()
  expect(totalOf('Cash\t20.00', 'Change\t6.60')).toBeNull()
})
