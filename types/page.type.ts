export interface Page<Row> {
  rows: Row[]
  /** Where the next page starts, or null after the last. */
  next: number | null
}
