import { parseReceipt } from '@/rules/scan/receipt'

const linesOf = (...lines: string[]) =>
  parseReceipt(lines).lines.map((line) => [line.description, line.amountCents])

test('reads a whole receipt', () => {
  const reading = parseReceipt([
    'MILLRACE SUPPLY',
    '18 Weir Road',
    '03/14/2026\t9:41 AM',
    'RYE FLOUR 25 LB\t004400120071 F\t18.50 N',
    '771204 PARCHMENT\t6.00 T',
    'SUBTOTAL\t24.50',
    'TAX 8.00%\t0.48',
    'TOTAL\t24.98',
    'CASH\t30.00',
    'CHANGE\t5.02',
  ])
  expect(reading).toEqual({
    vendor: 'MILLRACE SUPPLY',
    date: '2026-03-14',
    totalCents: 2498,
    lines: [
      { description: 'RYE FLOUR 25 LB', amountCents: 1850 },
      { description: 'PARCHMENT', amountCents: 600 },
    ],
  })
})

test('invents nothing for a blank page', () => {
  expect(parseReceipt([])).toEqual({
    vendor: null,
    date: null,
    totalCents: null,
    lines: [],
  })
})

test('takes the extended price, not the unit price', () => {
  expect(linesOf('Butter\t4\t3.25\t13.00', 'Eggs (2 @ 4.50)\t9.00')).toEqual([
    ['Butter', 1300],
    ['Eggs', 900],
  ])
})

test('names a weighed line from the row above', () => {
  expect(linesOf('Plums', '2.50 lb @ 2.00/lb\t5.00')).toEqual([['Plums', 500]])
})

test('names a row of codes from the row below', () => {
  expect(linesOf('771204\t6.00', 'Parchment', '771311\t2.00', 'Twine')).toEqual(
    [
      ['Parchment', 600],
      ['Twine', 200],
    ],
  )
})

test('subtracts a coupon, and skips a note of savings', () => {
  expect(linesOf('Butter\t6.00', 'You saved\t0.50', 'Coupon\t1.00')).toEqual([
    ['Butter', 600],
    ['Coupon', -100],
  ])
})

test('keeps goods whose names look like captions', () => {
  expect(
    linesOf('Piping tip\t2.00', 'Total care soap\t5.00', 'Subtotal\t7.00'),
  ).toEqual([
    ['Piping tip', 200],
    ['Total care soap', 500],
  ])
})

test('reads goods that follow a card slip', () => {
  expect(
    linesOf(
      'Total\t6.00',
      'Butter\t6.00',
      'Balance due\t6.00',
      'Fuel credit earned\t0.10',
    ),
  ).toEqual([['Butter', 600]])
})

test('skips a subtotal that is captioned with a department', () => {
  expect(
    linesOf('Milk\t4.00', 'Cream\t5.00', 'Butter\t6.00', 'Dairy\t15.00'),
  ).toEqual([
    ['Milk', 400],
    ['Cream', 500],
    ['Butter', 600],
  ])
})
