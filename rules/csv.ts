import Papa from 'papaparse'

import { t } from '@/i18n'
import { formatPhone } from '@/rules/phone'
import type { Cell, CellFormat, Sheet } from '@/types/export.type'
import { dayjs } from '@/utils/dayjs'
import { plainMoney, plainRate } from '@/utils/format-number'

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'

/** What a spreadsheet would run as a formula. A negative amount is not one. */
const FORMULA = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/

const YES = t('common.yes')
const NO = t('common.no')

const FORMATS: Record<CellFormat, (cell: string | number) => string> = {
  money: (cents) => plainMoney(Number(cents)),
  rate: (rate) => plainRate(Number(rate)),
  time: (at) => dayjs(at).format('YYYY-MM-DD HH:mm:ss'),
  flag: (isOn) => (isOn ? YES : NO),
  phone: (phone) => formatPhone(String(phone)),
}

const toCsv = (rows: Cell[][]) =>
  rows.length ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : ''

export const csvHeading = ({ columns }: Sheet) =>
  BYTE_ORDER_MARK + toCsv([columns.map(([key]) => t(`exportColumns.${key}`))])

export const csvRows = ({ columns }: Sheet, rows: Cell[][]) =>
  toCsv(
    rows.map((row) =>
      row.map((cell, index) => {
        const format = columns[index]?.[2]
        return format && cell !== null ? FORMATS[format](cell) : cell
      }),
    ),
  )
