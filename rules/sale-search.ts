import { readMoney } from '@/rules/typed-number'
import { tidy } from '@/utils/text'

/** "#12" is only a sale's number; "12" may be an amount or a word as well. */
export function readSaleSearch(typed: string) {
  const text = tidy(typed)
  const [, hash, digits] = /^(# ?)?(\d{1,9})$/.exec(text) ?? []
  const cents = readMoney(text)
  return {
    number: digits ? Number(digits) : null,
    totalCents: typeof cents === 'number' ? cents : null,
    text: hash ? null : text,
  }
}
