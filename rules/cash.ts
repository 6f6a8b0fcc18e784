/** Nobody hands over more, and it would not fit on a button. */
const MOST_CASH = 999_900

const BILLS = [100, 500, 1_000, 2_000, 5_000, 10_000]

/** The three amounts that a customer most likely hands over, above exact. */
export function likelyCash(dueCents: number) {
  // Under $5, the next dollar would crowd out the twenty.
  const bills = dueCents < 500 ? BILLS.slice(1) : BILLS
  const rounded = bills.map((bill) => Math.ceil(dueCents / bill) * bill)
  return [...new Set(rounded)]
    .filter((cents) => cents > dueCents && cents <= MOST_CASH)
    .sort((a, b) => a - b)
    .slice(0, 3)
}
