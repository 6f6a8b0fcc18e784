import type { SqlValue } from '@/ports/database.port'

/** A piece of a WHERE clause, and the values for its placeholders. */
export type Condition = [sql: string, ...params: SqlValue[]]

export const allOf = (conditions: Condition[]): Condition => [
  conditions.map(([sql]) => `(${sql})`).join(' AND ') || 'TRUE',
  ...conditions.flatMap(([, ...params]) => params),
]
