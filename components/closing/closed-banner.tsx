import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { hasMovedSinceClosing } from '@/rules/closing'
import type { DayReview } from '@/types/closing.type'
import { formatDateTime } from '@/utils/format-date'

export function ClosedBanner({ review }: { review: DayReview }) {
  const { t } = useTranslation()
  if (!review.summary) return null
  const at = formatDateTime(review.summary.closedAt)
  return hasMovedSinceClosing(review) ? (
    <Banner message={t('closing.moved', { at })} />
  ) : (
    <Banner tone="success" message={t('closing.closedAt', { at })} />
  )
}
