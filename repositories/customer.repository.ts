import { allOf } from '@/repositories/conditions'
import type { Database } from '@/repositories/database'
import type { Customer } from '@/types/order.type'
import { searchKey } from '@/utils/text'

const SUGGESTIONS = 3

export const namedLike = (text: string) =>
  allOf(
    searchKey(text)
      .split(' ')
      .map((word) => ['instr(customerKey, ?)', word]),
  )

/** Earlier customers with a name like this, the latest first. */
export const suggestCustomers = (db: Database, name: string) =>
  db.read((sql) => {
    const [where, ...params] = namedLike(name)
    return sql.all<Customer>(
      `SELECT customerName, phone FROM orders WHERE ${where}
       GROUP BY customerKey, phone
       ORDER BY max(number) DESC LIMIT ${SUGGESTIONS}`,
      ...params,
    )
  })
