import type { Transaction } from '@/repositories/database'
import type { Sql } from '@/repositories/sql'
import { refundsFor } from '@/rules/payments'
import type { Payment, Transfer } from '@/types/payment.type'
import type { Period } from '@/types/period.type'
import type { ExpectedCash } from '@/types/report.type'

/** Oldest first. A pre-order's deposits join its sale at pickup. */
export const paymentsOfSale = (sql: Sql, saleNumber: number) =>
  sql.all<Payment>(
    'SELECT * FROM payments WHERE saleNumber = ? ORDER BY id',
    saleNumber,
  )

/** An order's deposits and what was given back of them, oldest first. */
export const paymentsOfOrder = (sql: Sql, orderNumber: number) =>
  sql.all<Payment>(
    'SELECT * FROM payments WHERE orderNumber = ? ORDER BY id',
    orderNumber,
  )

export const insertPayments = (
  sql: Sql,
  transfers: Transfer[],
  stamp: Pick<Payment, 'paidAt' | 'saleNumber'>,
) =>
  sql.insert(
    'payments',
    ...transfers.map((transfer) => ({ ...transfer, ...stamp })),
  )

/** Gives back up to an amount of the deposits on an order with no sale. */
export const returnDeposit = (
  tx: Transaction,
  deposits: Payment[],
  cents: number,
) =>
  insertPayments(tx, refundsFor(deposits, cents), {
    paidAt: tx.now,
    saleNumber: null,
  })

/** The cash that a period added to the drawer. */
export const expectedCash = (sql: Sql, { start, end }: Period) =>
  sql.one<ExpectedCash>(
    `SELECT
       total(amountCents) FILTER (
         WHERE kind <> 'refund' AND orderNumber IS NULL) AS salesCents,
       total(amountCents) FILTER (
         WHERE kind <> 'refund' AND orderNumber IS NOT NULL) AS depositsCents,
       total(amountCents) FILTER (WHERE kind = 'refund') AS givenBackCents,
       total(amountCents) AS totalCents
     FROM payments
     WHERE method = 'cash' AND paidAt >= ? AND paidAt < ?`,
    start,
    end,
  )
