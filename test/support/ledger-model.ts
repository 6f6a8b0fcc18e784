// The books as they would be kept on paper. This imports nothing from the app,
// so that a mistake in a rule cannot be repeated here.

export const sum = (list, valueOf) =>
  list.reduce((total, entry) => total + valueOf(entry), 0)

const priceOf = (lines) => sum(lines, (line) => line.unitPriceCents * line.qty)

export function taxOf({ lines, rate }) {
  const taxed = BigInt(priceOf(lines.filter((line) => line.taxable)))
  return Number((taxed * BigInt(rate) + 50_000n) / 100_000n)
}

export const totalOf = (bill) => priceOf(bill.lines) + taxOf(bill)

export const centsOf = (entries) => sum(entries, (entry) => entry.cents)

export class Ledger {
  rate = 8250
  days = ['2027-01-05']
  sales = []
  orders = []
  waste = []
  /** Each deposit taken or given back, with its day and method. */
  depositFlows = []

  constructor(items) {
    this.stock = new Map(items.map((item) => [item.id, item.stockCount]))
  }

  get today() {
    return this.days.at(-1)
  }

  nextDay() {
    const next = new Date(Date.parse(this.today) + 86_400_000)
    this.days.push(next.toISOString().slice(0, 10))
  }

  /** Gives how many units moved: none, for an item that is not tracked. */
  take(itemId, units) {
    const count = this.stock.get(itemId)
    if (count === null) return 0
    this.stock.set(itemId, count - units)
    return units
  }

  restock(sale, before, after, writeBack) {
    for (const id of this.stock.keys()) {
      const units = (line) => (line.itemId === id ? line.qty : 0)
      const taken = sale.taken[id] ?? 0
      const more = sum(after, units) - sum(before, units)
      sale.taken[id] =
        taken + this.take(id, Math.max(more, writeBack ? -taken : 0))
    }
  }

  sell(lines, method, order = { deposits: [] }) {
    const { today: day, rate } = this
    const number = this.sales.length + 1
    const sale = {
      number,
      day,
      rate,
      lines,
      method,
      order,
      paid: [],
      taken: {},
    }
    this.sales.push(sale)
    this.restock(sale, [], lines)
    this.settle(sale, totalOf(sale), day)
  }

  /** Brings what is held for a sale to an amount. Deposits go back last. */
  settle(sale, cents, day) {
    this.trimDeposits(sale.order, cents, day)
    const own = cents - centsOf(sale.order.deposits)
    sale.paid.push({ day, cents: own - centsOf(sale.paid) })
  }

  /** Gives deposits back, the newest first, until no more than `most` is held. */
  trimDeposits({ deposits }, most, day = this.today) {
    while (centsOf(deposits) > most) {
      const last = deposits.at(-1)
      const back = Math.min(last.cents, centsOf(deposits) - most)
      this.depositFlows.push({ day, method: last.method, cents: -back })
      last.cents -= back
      if (last.cents === 0) deposits.pop()
    }
  }

  edit(sale, lines, { method, writeBack, moneyMovesNow }) {
    this.restock(sale, sale.lines, lines, writeBack)
    Object.assign(sale, { lines, method })
    this.settle(sale, totalOf(sale), moneyMovesNow ? this.today : sale.day)
  }

  voidOut(sale, { writeBack, moneyMovesNow, keepDeposit }) {
    this.restock(sale, sale.lines, [], writeBack)
    const kept = keepDeposit ? centsOf(sale.order.deposits) : 0
    this.settle(sale, kept, moneyMovesNow ? this.today : sale.day)
    sale.order.keptOn = this.today
    sale.voided = true
  }

  book(lines) {
    const number = this.orders.length + 1
    this.orders.push({ number, status: 'pending', lines, deposits: [] })
    return this.orders.at(-1)
  }

  balanceOf({ lines, deposits }) {
    return totalOf({ lines, rate: this.rate }) - centsOf(deposits)
  }

  deposit(order, cents, method) {
    if (cents === 0) return
    order.deposits.push({ method, cents })
    this.depositFlows.push({ day: this.today, method, cents })
  }

  rebook(order, lines) {
    const [was, now] = [order.lines, lines].map((booked) =>
      totalOf({ lines: booked, rate: this.rate }),
    )
    order.lines = lines
    if (now < was) this.trimDeposits(order, now)
  }

  close(order, status, { keepDeposit }) {
    if (!keepDeposit) this.trimDeposits(order, 0)
    Object.assign(order, { status, keptOn: this.today })
  }

  pickUp(order, method) {
    const prepayment = this.balanceOf(order) <= 0 && order.deposits.at(-1)
    order.status = 'completed'
    this.sell(order.lines, prepayment ? prepayment.method : method, order)
  }
}
