import type { ChosenFile } from '@/ports/files.port'
import { Refusal } from '@/rules/refusal'

/** "Crmb", as SQLite's application id. A backup gets it once it is whole. */
export const BACKUP_ID = 0x43726d62

// https://www.sqlite.org/fileformat.html#the_database_header
export const HEADER_LENGTH = 100
const OFFSET = { pageSize: 16, pageCount: 28, version: 60, applicationId: 68 }

/** Refuses, from its header alone, a file that cannot be restored. */
export function checkBackup({ head, size }: ChosenFile, schemaVersion: number) {
  const header = new DataView(head.buffer, head.byteOffset, head.byteLength)
  if (
    head.length < HEADER_LENGTH ||
    header.getUint32(OFFSET.applicationId) !== BACKUP_ID
  ) {
    throw new Refusal('notABackup')
  }
  if (header.getUint32(OFFSET.version) > schemaVersion) {
    throw new Refusal('dataTooNew')
  }
  const wholeSize =
    header.getUint16(OFFSET.pageSize) * header.getUint32(OFFSET.pageCount)
  if (size < wholeSize) throw new Refusal('backupCutOff')
}
