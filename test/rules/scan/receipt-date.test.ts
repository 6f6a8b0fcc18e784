import { parseReceipt } from '@/rules/scan/receipt'

const dateOf = (...lines: string[]) => parseReceipt(lines).date

test.each([
  '10/04/2026',
  '10/4/26 9:41 AM',
  '10-04-26',
  '10.04.2026',
  '2026-10-04',
  'Sunday, October 4th, 2026',
  "Oct04'26 09:41AM",
  '4-Oct-2026',
  '04 OCT 26',
  'Lane 12 Oct 04, 2026',
  'Sun Oct 4 09:41:07 2026',
  '0ct 4, 2026',
  '1O/O4/26',
  '10/04/2609:41',
  '771210/04/26',
])('reads %j as the fourth of October', (text) => {
  expect(dateOf(text)).toBe('2026-10-04')
})

test('reads the day first only when it cannot be a month', () => {
  expect(dateOf('03/04/2026')).toBe('2026-03-04')
  expect(dateOf('13/04/2026')).toBe('2026-04-13')
})

test('knows which days exist', () => {
  expect(dateOf('02/29/2028')).toBe('2028-02-29')
  expect(
    dateOf('02/29/2026', '13/13/2026', '00/00/00', '01/01/1850'),
  ).toBeNull()
})

test('passes over deadlines', () => {
  expect(dateOf('Return by 06/12/26', '03/14/26 Expires 04/14/26')).toBe(
    '2026-03-14',
  )
  expect(dateOf('Due date 04/13/2026', 'Invoice date 03/14/2026')).toBe(
    '2026-03-14',
  )
})

test('prefers the date that has a time beside it', () => {
  expect(dateOf('Spring fair 04/18/26', '03/14/26 9:41')).toBe('2026-03-14')
})

test.each([
  '2 Marzipan 12.00',
  'Mayo 12.25',
  'CAKE DEC 4.25',
  'Ref 7-03-14-26-9',
])('sees no date in %j', (text) => {
  expect(dateOf(text)).toBeNull()
})
