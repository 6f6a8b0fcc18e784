import JSZip from 'jszip'

import type { Clock } from '@/ports/clock.port'
import type { Files, FileWriter } from '@/ports/files.port'
import type { Database } from '@/repositories/database'
import { SHEETS } from '@/repositories/export-sheets'
import { getRecordDates, readSheet } from '@/repositories/export.repository'
import type { Sql } from '@/repositories/sql'
import { csvHeading, csvRows } from '@/rules/csv'
import { ALL_TIME, dayKeyOf, spanOfDays } from '@/rules/period'
import type { Period } from '@/types/period.type'
import { dayjs } from '@/utils/dayjs'
import { sumBy } from '@/utils/sum-by'

const WRITE_BETWEEN_PAUSES = 1_000_000

interface ExportRequest {
  /** Null for everything. */
  year: number | null
  onProgress: (share: number) => void
}

/** The years to choose from, or none while one export can hold everything. */
export async function listExportYears(db: Database, now: number) {
  const { sale, others } = await getRecordDates(db)
  if (sale === null || dayjs(now).diff(sale, 'year') < 1) return []
  const years = [sale, now, ...others].map((at) => dayjs(at ?? now).year())
  const latest = Math.max(...years)
  const length = latest - Math.min(...years) + 1
  return Array.from({ length }, (_, yearsBack) => latest - yearsBack)
}

function joinBytes(parts: Uint8Array[]) {
  const whole = new Uint8Array(sumBy(parts, (part) => part.length))
  let offset = 0
  for (const part of parts) {
    whole.set(part, offset)
    offset += part.length
  }
  return whole
}

async function zipOfSheets(
  sql: Sql,
  period: Period,
  onProgress: ExportRequest['onProgress'],
) {
  const zip = new JSZip()
  const encoder = new TextEncoder()
  for (const [done, sheet] of SHEETS.entries()) {
    // Each page becomes bytes at once: as strings, they take ten times the room.
    const pages = [encoder.encode(csvHeading(sheet))]
    await readSheet(sql, sheet, period, (rows, shareRead) => {
      pages.push(encoder.encode(csvRows(sheet, rows)))
      onProgress((done + shareRead) / SHEETS.length)
    })
    zip.file(`${sheet.name}.csv`, joinBytes(pages))
  }
  return zip
}

/** On a phone JSZip never yields by itself, and touches would have to wait. */
const writeZip = (zip: JSZip, file: FileWriter) =>
  new Promise<string>((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: 'uint8array' })
    let written = 0
    stream.on('data', (bytes) => {
      try {
        file.append(bytes)
      } catch (error) {
        stream.pause()
        return reject(error)
      }
      written += bytes.length
      if (written < WRITE_BETWEEN_PAUSES) return
      written = 0
      stream.pause()
      setTimeout(() => stream.resume())
    })
    stream.on('error', reject)
    stream.on('end', () => resolve(file.finish()))
    stream.resume()
  })

/** Makes a ZIP of CSV files, and gives its URI. */
export async function makeExport(
  db: Database,
  { year, onProgress }: ExportRequest,
  { files, clock }: { files: Pick<Files, 'create'>; clock: Clock },
) {
  const period = year ? spanOfDays(`${year}-01-01`, `${year}-12-31`) : ALL_TIME
  // One job on the queue, so that no write lands between two files.
  const zip = await db.read((sql) => zipOfSheets(sql, period, onProgress))
  const fileName = `crumbtill-${year ?? dayKeyOf(clock.now())}.zip`
  return writeZip(zip, files.create(fileName))
}
