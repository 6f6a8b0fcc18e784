import fc from 'fast-check'

import { checkedTotals, totalsOf } from '@/rules/totals'

const line = (unitPriceCents, overrides = {}) => ({
  itemId: null,
  name: 'Bun',
  unitPriceCents,
  taxable: true,
  qty: 1,
  ...overrides,
})

test.each([
  [200, 7250, 15],
  [750, 8200, 62],
  [1200, 8625, 104],
  [6000, 4225, 254],
])('tax on %i cents at rate %i rounds a half up to %i', (cents, rate, tax) => {
  expect(totalsOf([line(cents)], rate).taxCents).toBe(tax)
})

test('tax is rounded once for the sale, not for each line', () => {
  expect(totalsOf([line(100), line(100), line(100)], 8250).taxCents).toBe(25)
})

test('a line that is not taxable counts in the subtotal only', () => {
  expect(
    totalsOf([line(900, { taxable: false }), line(450)], 8250),
  ).toMatchObject({ subtotalCents: 1350, taxCents: 37, totalCents: 1387 })
})

test('tax equals exact arithmetic for every amount and rate', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.nat(20_000), (cents, rate) => {
      const exact = (BigInt(cents) * BigInt(rate) + 50_000n) / 100_000n
      expect(totalsOf([line(cents)], rate).taxCents).toBe(Number(exact))
    }),
    { seed: 1, numRuns: 2000 },
  )
})

test('no lines, or a total that tax takes over the limit, is refused', () => {
  expect(() => checkedTotals([], 0)).toThrow('at least one item')
  expect(checkedTotals([line(99_999_999)], 0).totalCents).toBe(99_999_999)
  expect(() => checkedTotals([line(99_999_999)], 1)).toThrow('$999,999.99')
})
