import { SETTINGS } from '@/dev/sample/bakery'
import { hourOn } from '@/dev/sample/calendar'
import { CUSTOMERS } from '@/dev/sample/customers'
import { inTurn } from '@/dev/sample/dice'
import { sampleId } from '@/dev/sample/ids'
import type { OrderStory, Outcome } from '@/dev/sample/recent-orders'
import type { Scene } from '@/dev/sample/scene'
import {
  advanceOrder,
  closeOrder,
  pickUpOrder,
} from '@/repositories/order-status.repository'
import { createOrder } from '@/repositories/order.repository'
import { dayjs } from '@/utils/dayjs'

/** Today's pickups slip later as the day goes on, so as not to be overdue. */
function pickupTime({ day, hour }: OrderStory['pickup'], now: number) {
  const planned = hourOn(now, day, hour)
  if (day !== 0) return planned
  const soon = dayjs(now).add(2, 'hour').startOf('hour').valueOf()
  return Math.min(Math.max(planned, soon), dayjs(now).endOf('day').valueOf())
}

/** The steps that take an order from its booking to its outcome. */
export function orderScenes(story: OrderStory, serial: number, now: number) {
  const lastDaysAgo = Math.max(0, -story.pickup.day)
  let number: number

  const book: Scene = {
    daysAgo: story.bookedDaysAgo,
    through: 0.4,
    async play(db) {
      number = await createOrder(db, {
        ...inTurn(CUSTOMERS, serial),
        id: sampleId('order', serial),
        pickupAt: pickupTime(story.pickup, now),
        lines: story.lines,
        notes: story.notes ?? '',
        deposit: story.deposit ?? null,
      })
    },
  }
  const confirm: Scene = {
    daysAgo: story.bookedDaysAgo,
    through: 0.9,
    play: (db) => advanceOrder(db, { number, to: 'confirmed' }),
  }
  const bake: Scene = {
    daysAgo: lastDaysAgo,
    through: 0.1,
    play: (db) => advanceOrder(db, { number, to: 'ready' }),
  }
  const end = (play: Scene['play']): Scene => ({
    daysAgo: lastDaysAgo,
    through: 0.62,
    play,
  })
  const pickUp = end((db) =>
    pickUpOrder(db, {
      number,
      id: sampleId('pickup', serial),
      taxRate: SETTINGS.taxRate,
      method: 'card',
      cashCents: null,
      receiptPhone: null,
    }),
  )
  const complete = end((db) =>
    closeOrder(db, { number, to: 'completed', keepDeposit: false }),
  )
  const cancel = (choice: { keepDeposit: boolean }) =>
    end((db) => closeOrder(db, { number, to: 'cancelled', ...choice }))

  const scenes: Record<Outcome, Scene[]> = {
    pending: [book],
    confirmed: [book, confirm],
    ready: [book, confirm, bake],
    pickedUp: [book, confirm, bake, pickUp],
    completedWithoutSale: [book, confirm, bake, complete],
    cancelledAndReturned: [book, confirm, cancel({ keepDeposit: false })],
    cancelledAndKept: [book, confirm, bake, cancel({ keepDeposit: true })],
  }
  return scenes[story.outcome]
}
