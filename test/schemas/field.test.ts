import fc from 'fast-check'

import {
  countField,
  moneyField,
  nameField,
  noteField,
  orBlank,
  phoneField,
  rateField,
} from '@/schemas/field.schema'
import { formatMoney, formatRate, plainMoney } from '@/utils/format-number'

const outcome = (field, text) => {
  const { data, error } = field.safeParse(text)
  return error ? error.issues[0].message : data
}

const refused = (cause) => expect.stringContaining(cause)

test.each([
  ['4.35', 435],
  ['4,35', 435],
  [' $4.35 ', 435],
  ['$ 4.35', 435],
  ['4.35 USD', 435],
  ['3.', 300],
  ['.5', 50],
  ['1,250.00', 125000],
  ['1,250', 125000],
  ['1.250,00', 125000],
  ['1\u00a0250.00', 125000],
  ['999,999.99', 99_999_999],
  ['8.125', refused('two decimal places')],
  ['0,125', refused('two decimal places')],
  ['1e3', refused('in digits')],
  ['abc', refused('in digits')],
  ['4 50', refused('in digits')],
  ['1,25,0', refused('in digits')],
  ['.', refused('in digits')],
  ['-1', refused('less than $0.00')],
  ['1000000', refused('more than $999,999.99')],
  [' ', refused('Enter an amount')],
])('money typed as %j', (text, expected) => {
  expect(outcome(moneyField, text)).toEqual(expected)
})

test.each([
  ['8.25', 8250],
  ['8,25', 8250],
  ['8.25%', 8250],
  ['8.2500 %', 8250],
  ['8,625', 8625],
  ['0', 0],
  ['20.001', refused('more than 20%')],
  ['8.1234', refused('three decimal places')],
])('a rate typed as %j', (text, expected) => {
  expect(outcome(rateField, text)).toEqual(expected)
})

test.each([
  [' 24 ', 24],
  ['24.0', 24],
  ['1,000', refused('more than 999')],
  ['1.5', refused('whole number')],
  ['0', refused('less than 1')],
])('a quantity typed as %j', (text, expected) => {
  expect(outcome(countField(1, 999), text)).toEqual(expected)
})

test.each([
  ['(212) 555-0123', '+12125550123'],
  ['212.555.0123', '+12125550123'],
  ['1-212-555-0123', '+12125550123'],
  ['  ', null],
  ['12345', refused('US number')],
  ['123-555-0123', refused('US number')],
  ['+44 20 7946 0958', refused('US number')],
])('a phone typed as %j', (text, expected) => {
  expect(outcome(orBlank(phoneField), text)).toEqual(expected)
})

test('names are tidied, and names and notes have limits', () => {
  expect(outcome(nameField(), '  Rye   loaf ')).toBe('Rye loaf')
  expect(outcome(nameField(), '  ')).toEqual(refused('Enter a name'))
  expect(outcome(nameField(), 'x'.repeat(61))).toEqual(refused('60'))
  expect(outcome(noteField, 'x'.repeat(2001))).toEqual(refused('2,000'))
})

test('any amount or rate that the app shows reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.nat(20_000), (cents, rate) => {
      expect(moneyField.parse(formatMoney(cents))).toBe(cents)
      expect(moneyField.parse(plainMoney(cents))).toBe(cents)
      expect(rateField.parse(formatRate(rate))).toBe(rate)
    }),
    { seed: 1, numRuns: 1000 },
  )
})
