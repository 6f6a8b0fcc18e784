import { useRead } from '@/hooks/use-read'
import { getReport } from '@/repositories/report.repository'
import type { Period } from '@/types/period.type'

export const useReport = (period: Period) =>
  useRead({
    key: ['report', period],
    topics: ['sales', 'orders', 'items'],
    read: (db) => getReport(db, period),
  })
