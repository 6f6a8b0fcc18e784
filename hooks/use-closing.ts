import { usePagedRead, useRead } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import {
  closeDay,
  getDayReview,
  listSummaries,
  savePrepNotes,
} from '@/repositories/closing.repository'
import { deleteWaste, logWaste } from '@/repositories/waste.repository'
import type { DayKey } from '@/types/period.type'

export const useDayReview = (day: DayKey) =>
  useRead({
    key: ['day', day],
    topics: ['closing', 'sales', 'orders', 'items'],
    read: (db) => getDayReview(db, day),
  })

export const useSummaries = () =>
  usePagedRead({ key: ['summaries'], topics: ['closing'], read: listSummaries })

export const useLogWaste = () =>
  useWrite(logWaste, { changes: ['closing', 'items'] })

export const useDeleteWaste = () =>
  useWrite(deleteWaste, { changes: ['closing', 'items'] })

export const useSavePrepNotes = () =>
  useWrite(savePrepNotes, { changes: ['closing'], repeatable: true })

export const useCloseDay = () => useWrite(closeDay, { changes: ['closing'] })
