import { SETTINGS } from '@/dev/sample/bakery'
import { inTurn } from '@/dev/sample/dice'
import { itemNamed } from '@/dev/sample/menu'
import { lineOfItem } from '@/rules/menu'
import { totalsOf } from '@/rules/totals'
import type { Line } from '@/types/line.type'
import type { Deposit } from '@/types/order.type'

export type Outcome =
  | 'pending'
  | 'confirmed'
  | 'ready'
  | 'pickedUp'
  | 'completedWithoutSale'
  | 'cancelledAndReturned'
  | 'cancelledAndKept'

export interface OrderStory {
  outcome: Outcome
  bookedDaysAgo: number
  /** Days are counted from today. */
  pickup: { day: number; hour: number }
  lines: Line[]
  deposit?: Deposit
  notes?: string
}

export const FIRST_BOOKED_DAYS_AGO = 9

const some = (qty: number, name: string) => lineOfItem(itemNamed(name), qty)

const custom = (name: string, unitPriceCents: number): Line => ({
  itemId: null,
  name,
  unitPriceCents,
  taxable: true,
  qty: 1,
})

const BIRTHDAY_CAKE = some(1, 'Birthday Cake, 8" round')
const TWO_PIES = [some(2, 'Apple Pie')]

export const RECENT_ORDERS: OrderStory[] = [
  {
    outcome: 'ready',
    bookedDaysAgo: 5,
    pickup: { day: 0, hour: 14 },
    lines: [custom('Two-tier lemon cake', 8000)],
    deposit: { amountCents: 4000, method: 'cash' },
    notes: 'Write “Happy 40th, Dana” in yellow.',
  },
  {
    outcome: 'ready',
    bookedDaysAgo: 4,
    pickup: { day: -1, hour: 15 },
    lines: [some(2, 'Country Sourdough'), some(3, 'Baguette')],
    notes: 'Slice one of the loaves.',
  },
  {
    outcome: 'confirmed',
    bookedDaysAgo: 3,
    pickup: { day: 0, hour: 16 },
    lines: TWO_PIES,
    deposit: {
      amountCents: totalsOf(TWO_PIES, SETTINGS.taxRate).totalCents,
      method: 'card',
    },
  },
  {
    outcome: 'confirmed',
    bookedDaysAgo: 2,
    pickup: { day: 1, hour: 8 },
    lines: [
      some(12, 'Croissant'),
      some(6, 'Pain au Chocolat'),
      some(6, 'Cinnamon Roll'),
    ],
    deposit: { amountCents: 3000, method: 'tap_to_pay' },
    notes: 'Office breakfast. Pack in two boxes, with napkins.',
  },
  {
    outcome: 'pending',
    bookedDaysAgo: 1,
    pickup: { day: 1, hour: 11 },
    lines: [some(12, 'Vanilla Cupcake')],
    notes: 'Peanut allergy: box separately.',
  },
  {
    outcome: 'pending',
    bookedDaysAgo: 0,
    pickup: { day: 5, hour: 10 },
    lines: [BIRTHDAY_CAKE, custom('Sugar dinosaur topper', 1200)],
    deposit: { amountCents: 2000, method: 'cash' },
    notes: 'Green frosting, six candles.',
  },
  {
    outcome: 'pickedUp',
    bookedDaysAgo: 6,
    pickup: { day: -2, hour: 13 },
    lines: [BIRTHDAY_CAKE, some(1, 'Apple Pie')],
    deposit: { amountCents: 3000, method: 'cash' },
  },
  {
    outcome: 'completedWithoutSale',
    bookedDaysAgo: 7,
    pickup: { day: -4, hour: 13 },
    lines: [some(3, 'Sesame Bagel')],
    notes: 'Rung up at the register.',
  },
  {
    outcome: 'cancelledAndReturned',
    bookedDaysAgo: 8,
    pickup: { day: -3, hour: 16 },
    lines: [some(24, 'Chocolate Chip Cookie')],
    deposit: { amountCents: 2500, method: 'cash' },
    notes: 'For the school fair, weather permitting.',
  },
  {
    outcome: 'cancelledAndKept',
    bookedDaysAgo: FIRST_BOOKED_DAYS_AGO,
    pickup: { day: -5, hour: 9 },
    lines: [custom('Half-sheet carrot cake', 6500)],
    deposit: { amountCents: 2000, method: 'card' },
  },
]

/** A full order book: a third in each open state, the ready ones due first. */
export const openOrders = (count: number) =>
  Array.from({ length: count }, (_, index): OrderStory => {
    const { lines, deposit } = inTurn(RECENT_ORDERS, index)
    const outcome = inTurn<Outcome>(['pending', 'confirmed', 'ready'], index)
    const day = 1 + (index % (outcome === 'ready' ? 2 : 28))
    return {
      outcome,
      bookedDaysAgo: 2 + (index % (FIRST_BOOKED_DAYS_AGO - 2)),
      pickup: { day, hour: 8 + (index % 8) },
      lines,
      deposit,
    }
  })
