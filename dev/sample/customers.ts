import { inTurn } from '@/dev/sample/dice'
import type { Customer } from '@/types/order.type'

// The lengths share no factor, so going round both lists makes every pairing.
const FIRST_NAMES = [
  'Robin',
  'Maya',
  'José',
  'Priya',
  'Sam',
  'Noor',
  'Theo',
  'Grace',
  'Marcus',
  'Zoë',
  'Hana',
]
const LAST_NAMES = [
  'Doe',
  'Alvarez',
  'Kim',
  'O’Neill',
  'Patel',
  'Brooks',
  'Nguyen',
  'Okafor',
  'Rossi',
]

export const CUSTOMERS = Array.from(
  { length: FIRST_NAMES.length * LAST_NAMES.length },
  (_, index): Customer => ({
    customerName: `${inTurn(FIRST_NAMES, index)} ${inTurn(LAST_NAMES, index)}`,
    // 555-0100 to 555-0199 are set aside for fiction.
    phone: `+12125550${101 + index}`,
  }),
)
