import { findDate } from '@/rules/scan/receipt-date'
import { findLines } from '@/rules/scan/receipt-lines'
import { readReceiptRows } from '@/rules/scan/receipt-rows'
import { findTotal } from '@/rules/scan/receipt-total'
import { findVendor } from '@/rules/scan/receipt-vendor'
import { clipRows } from '@/rules/scan/text'
import type { ReceiptReading } from '@/types/scan.type'

/** Reads a receipt from its printed rows, top to bottom. */
export function parseReceipt(lines: readonly string[]): ReceiptReading {
  const text = clipRows(lines)
  const rows = readReceiptRows(text)
  return {
    vendor: findVendor(text),
    date: findDate(text),
    totalCents: findTotal(rows),
    lines: findLines(rows),
  }
}
