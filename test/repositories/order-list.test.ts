import { suggestCustomers } from '@/repositories/customer.repository'
import {
  countOrdersDue,
  listOpenOrders,
  listPastOrders,
} from '@/repositories/order-list.repository'
import { PAGE_SIZE } from '@/repositories/paging'
import { periodOf } from '@/rules/period'
import {
  customLine,
  down,
  FRIDAY,
  MONDAY,
  openTill,
  TUESDAY,
  WEDNESDAY,
} from '@/test/support/ledger-till'

const january = periodOf('month', TUESDAY)
const today = periodOf('day', TUESDAY)
const due = (day) => ({ pickupAt: new Date(`${day}T00:00`).getTime() })
const numbersOf = (orders) => orders.map((order) => order.number)

const zoe = { customerName: 'Zoë O’Neil', phone: '+12125550123' }
const sam = { customerName: 'Sam Park', phone: '+13125550188' }

let till
beforeEach(async () => {
  till = await openTill()
  await till.book({ ...zoe, ...due(FRIDAY), ...down(4000) })
  await till.book({ ...sam, ...due(MONDAY) })
  await till.book(due(WEDNESDAY))
  await till.book(due(TUESDAY))
})

const open = async (period, search = '') =>
  numbersOf(await listOpenOrders(till.db, period, search))
const past = async (search = '') =>
  numbersOf((await listPastOrders(till.db, search, null)).rows)

test('open orders come soonest first, within the period asked for', async () => {
  expect(await open(january)).toEqual([2, 4, 3, 1])
  expect(await open(today)).toEqual([4])
})

test('a listed order has its lines in order, and its deposit', async () => {
  const lines = [customLine('Tart', 3000, 2), customLine('Cake', 8000)]
  await till.rebook(1, { lines, notes: 'No nuts' })
  expect(await listOpenOrders(till.db, january, '#1')).toMatchObject([
    { ...zoe, lines, notes: 'No nuts', depositCents: 4000 },
  ])
})

test('closed orders move to the past list, latest pickup first', async () => {
  await till.cancel(1)
  await till.cancel(2)
  await till.pickUp(await till.bookReady())

  expect(await open(january)).toEqual([4, 3])
  expect(await past()).toEqual([1, 5, 2])
  expect(await past('sam')).toEqual([2])
})

test('the count of orders due takes in today’s and the overdue, while open', async () => {
  expect(await countOrdersDue(till.db, today.end)).toBe(2)
  await till.cancel(2)
  expect(await countOrdersDue(till.db, today.end)).toBe(1)
})

test.each([
  ['ZOE', [1]],
  ["o'neil zoë", [1]],
  ['(312) 555-0188', [2]],
  ['1-212-555-0123', [1]],
  ['0188', [2]],
  ['3', [3]],
  ['#2', [2]],
  ['#555', []],
  ['%', []],
])('a search for %s finds %j', async (search, found) => {
  expect(await open(january, search)).toEqual(found)
})

test('past orders page without repeats or gaps', async () => {
  const numbers = []
  while (numbers.length < PAGE_SIZE + 3) {
    numbers.unshift(await till.book())
    await till.cancel(numbers[0])
  }
  const first = await listPastOrders(till.db, '', null)
  const second = await listPastOrders(till.db, '', first.next)

  expect(numbersOf([...first.rows, ...second.rows])).toEqual(numbers)
  expect(second.next).toBeNull()
})

test('an earlier customer is suggested once, as last spelled, with the phone', async () => {
  const respelled = { ...zoe, customerName: "Zoe O'Neil" }
  await till.book(respelled)
  expect(await suggestCustomers(till.db, 'zo')).toEqual([respelled])
})

test('namesakes with different phones are both suggested, the latest first', async () => {
  const namesake = { ...sam, phone: '+17735550142' }
  await till.book(namesake)
  expect(await suggestCustomers(till.db, 'park')).toEqual([namesake, sam])
})
