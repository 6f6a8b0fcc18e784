import { parseReceipt } from '@/rules/scan/receipt'

const vendorOf = (...lines: string[]) => parseReceipt(lines).vendor

const BODY = [
  '18 Weir Road',
  'Salem, OR 97301',
  '(503) 555-0142',
  'Flour\t12.00',
  'Yeast\t4.00',
  'Total\t16.00',
]

test.each([
  ['a slogan', ['Millrace', 'Grain you can count on']],
  ['a greeting', ['Welcome to Millrace!']],
  ['a greeting on the row above', ['Welcome to', 'Millrace']],
  ['a branch number', ['Millrace #204']],
  ['a phone number', ['Millrace Tel 503-555-0142']],
  ['decoration', ['*** Millrace ***']],
  ['paperwork', ['Customer Copy', 'Order 17', '03/14/2026', 'Millrace']],
  ['a survey', ['Tell us how we did', 'for a chance at a prize', 'Millrace']],
  ['the scraps of a logo', ['eaw', 'Mil', 'MiLLRqCE', 'Millrace']],
])('picks the name out from %s', (_, header) => {
  expect(vendorOf(...header, ...BODY)).toBe('Millrace')
})

test.each(['Long Table Dairy', 'US Grain', '3 Rivers Mill', 'B&G'])(
  'accepts the name %j',
  (name) => {
    expect(vendorOf(name, ...BODY)).toBe(name)
  },
)

test('prefers the name that the receipt repeats', () => {
  expect(
    vendorOf('Harvest Days', 'Millrace', ...BODY, 'Millrace rewards: 40'),
  ).toBe('Millrace')
})

test.each(['Thank you for shopping at Millrace', 'www.millrace.com'])(
  'falls back on %j when the logo was not read',
  (footer) => {
    expect(vendorOf(...BODY, footer)).toBe('Millrace')
  },
)

test('takes neither an address nor goods for a name', () => {
  expect(vendorOf(...BODY)).toBeNull()
})
