import { getOrder } from '@/repositories/order-list.repository'
import { advanceOrder } from '@/repositories/order-status.repository'
import { isOverdue } from '@/rules/order'
import { Refusal } from '@/rules/refusal'
import { expectRefusal, FRIDAY, openTill } from '@/test/support/ledger-till'

const WAY_TO = {
  pending: [],
  confirmed: ['confirmed'],
  ready: ['confirmed', 'ready'],
  completed: ['confirmed', 'ready', 'completed'],
  cancelled: ['cancelled'],
}

let till
beforeEach(async () => {
  till = await openTill()
  await till.book()
})

const order = () => getOrder(till.db, 1)

function moveTo(to) {
  if (to === 'completed') return till.pickUp(1)
  if (to === 'cancelled') return till.cancel(1)
  return advanceOrder(till.db, { number: 1, to })
}

async function reach(status) {
  for (const step of WAY_TO[status]) {
    till.clock.advance(1000)
    await moveTo(step)
  }
}

describe.each([
  ['pending', ['confirmed', 'cancelled']],
  ['confirmed', ['ready', 'cancelled']],
  ['ready', ['completed', 'cancelled']],
  ['completed', []],
  ['cancelled', []],
])('a %s order', (from, allowed) => {
  const refused = Object.keys(WAY_TO).filter((to) => !allowed.includes(to))
  beforeEach(() => reach(from))

  for (const to of allowed) {
    test(`can become ${to}`, async () => {
      await moveTo(to)
      expect((await order()).status).toBe(to)
    })
  }

  test.each(refused)('cannot become %s', async (to) => {
    const before = await order()
    await expect(moveTo(to)).rejects.toThrow(Refusal)
    expect(await order()).toEqual(before)
  })
})

test.each(['pending', 'confirmed', 'completed', 'cancelled'])(
  'a %s order cannot be completed without a sale',
  async (status) => {
    await reach(status)
    await expect(till.completeWithoutSale(1)).rejects.toThrow(Refusal)
  },
)

test.each(['completed', 'cancelled'])(
  'a %s order is frozen',
  async (status) => {
    await reach(status)
    await expectRefusal(till.rebook(1, { notes: 'No nuts' }), 'orderClosed')
    await expectRefusal(till.payMore(1, 100), 'orderClosed')
  },
)

test.each([
  ['pending', true],
  ['ready', true],
  ['completed', false],
  ['cancelled', false],
])(
  'past its pickup time, a %s order is overdue: %s',
  async (status, overdue) => {
    await reach(status)
    expect(isOverdue(await order(), till.clock.now())).toBe(false)
    till.goTo(FRIDAY)
    expect(isOverdue(await order(), till.clock.now())).toBe(overdue)
  },
)

test('a double tap on Confirm takes one step', async () => {
  await Promise.allSettled([moveTo('confirmed'), moveTo('confirmed')])
  expect((await order()).status).toBe('confirmed')
})

test('each step records when it was reached', async () => {
  const createdAt = till.clock.now()
  await reach('completed')
  expect(await order()).toMatchObject({
    createdAt,
    confirmedAt: createdAt + 1000,
    readyAt: createdAt + 2000,
    closedAt: createdAt + 3000,
  })
})
