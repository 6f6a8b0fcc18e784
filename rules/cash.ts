/** Nobody hands over more, and it would not fit on a button. */
const MOST_CASH = 999_900

const BILLS = [100, 500, 1_000, 2_000, 5_000, 10_000]

/** The three amounts that a customer most likely hands over, above exact. */
export function likelyCash(dueCents: number) {
  // Outside this range, the next dollar would crowd out a likelier bill.
  const bills = dueCents > 500 && dueCents < 2_000 ? BILLS : BILLS.slice(1)
  const rounded = bills.map((bill) => Math.ceil(dueCents / bill) * bill)
  return [...new Set(rounded)]
    .filter((cents) => cents > dueCents && cents <= MOST_CASH)
    .sort((a, b) => a - b)
    .slice(0, 3)
}
