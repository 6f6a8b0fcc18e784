import { findAmounts, mendAmounts } from '@/rules/scan/amounts'

const centsIn = (text: string) =>
  findAmounts(mendAmounts(text)).map(({ cents }) => cents)

test.each([
  ['$4.35', 435],
  ['1,204.10', 120_410],
  ['999,999.99', 99_999_999],
  ['4,35', 435],
  ['.85', 85],
  ['4. 35', 435],
  ['Salt\t4, 35', 435],
  ['$14 35', 1435],
  ['S4.35', 435],
  ['1O.O5', 1005],
  ['-$2.00', -200],
  ['2.00-', -200],
  ['Salt-----2.00', 200],
])('reads %j as %i cents', (text, cents) => {
  expect(centsIn(text)).toEqual([cents])
})

test.each([
  '1,000,000.00',
  '1000000.00',
  '8.25%',
  '3.149/gal',
  '14.03.2026',
  '503.555.0142',
  '9.41 AM',
  '2.15 lb @',
  '10.50" tin',
])('finds no amount in %j', (text) => {
  expect(centsIn(text)).toEqual([])
})
