// Rings tickets through the sale repository and answers from the report query.
// Reads { taxRatePct, tickets, periods } as JSON on standard input, and prints
// an array with the report of each period. Times are local, so set TZ.
import { randomUUID } from 'node:crypto'
import { json } from 'node:stream/consumers'

import { openDatabase } from '@/repositories/database'
import { createItems } from '@/repositories/item.repository'
import { getReport } from '@/repositories/report.repository'
import { recordSale } from '@/repositories/sale.repository'
import { newItem } from '@/rules/menu'
import { periodOf } from '@/rules/period'
import { totalsOf } from '@/rules/totals'
import { rateField } from '@/schemas/field.schema'
import { MemoryDatabases } from '@/test/stand-ins/memory-databases'
import type { Line } from '@/types/line.type'
import type { PaymentMethod } from '@/types/payment.type'
import type { DayKey, PeriodKind } from '@/types/period.type'
import { dayjs } from '@/utils/dayjs'

interface Replay {
  taxRatePct: string | number
  tickets: {
    at: string
    method: PaymentMethod
    lines: Pick<Line, 'name' | 'qty' | 'unitPriceCents'>[]
  }[]
  periods: { kind: PeriodKind; start: DayKey }[]
}

async function replay({ taxRatePct, tickets, periods }: Replay) {
  const taxRate = rateField.parse(String(taxRatePct))
  let now = Date.now()
  const db = await openDatabase({
    databases: new MemoryDatabases(),
    clock: { now: () => now },
  })

  const names = tickets.flatMap(({ lines }) => lines.map(({ name }) => name))
  await createItems(
    db,
    [...new Set(names)].map((name) => ({ ...newItem(name), name })),
  )

  for (const ticket of tickets) {
    now = dayjs(ticket.at).valueOf()
    const lines = ticket.lines.map((line) => ({
      ...line,
      itemId: line.name,
      taxable: true,
    }))
    await recordSale(db, {
      id: randomUUID(),
      lines,
      taxRate,
      method: ticket.method,
      cashCents: totalsOf(lines, taxRate).totalCents,
      receiptPhone: null,
    })
  }

  return Promise.all(
    periods.map(({ kind, start }) => getReport(db, periodOf(kind, start))),
  )
}

void json(process.stdin)
  .then((input) => replay(input as Replay))
  .then((reports) => console.log(JSON.stringify(reports)))
