import type { Page } from '@/types/page.type'

export const PAGE_SIZE = 40

/** A page that is not full is the last. */
export function toPage<Row>(rows: Row[], after: (last: Row) => number) {
  const last = rows[PAGE_SIZE - 1]
  return { rows, next: last ? after(last) : null } satisfies Page<Row>
}

/** For rows with no number to page by. The query ends with the given clause. */
export async function pageByOffset<Row>(
  offset: number | null,
  query: (limitClause: string) => Promise<Row[]>,
) {
  const skipped = offset ?? 0
  const rows = await query(`LIMIT ${PAGE_SIZE} OFFSET ${skipped}`)
  return toPage(rows, () => skipped + PAGE_SIZE)
}
