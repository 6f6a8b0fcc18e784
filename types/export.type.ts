import type headings from '@/i18n/en/export-columns.json'

export type Cell = string | number | null

export type CellFormat = 'money' | 'time' | 'rate' | 'flag' | 'phone'

export interface Sheet {
  name: string
  table: string
  /** ?1 and ?2 bound the period as instants, ?3 and ?4 as dates. */
  where?: string
  join?: string
  columns: [heading: keyof typeof headings, sql: string, format?: CellFormat][]
}
