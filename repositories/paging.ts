import type { Page } from '@/types/page.type'

export const PAGE_SIZE = 40

/** A page that is not full is the last. */
export function toPage<Row>(rows: Row[], after: (last: Row) => number) {
  const last = rows[PAGE_SIZE - 1]
  return { rows, next: last ? after(last) : null } satisfies Page<Row>
}
