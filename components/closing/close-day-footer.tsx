import { useTranslation } from 'react-i18next'

import { Footer, FooterButton } from '@/components/layout/footer'
import { Dialog } from '@/components/ui/dialog'
import { useCloseDay } from '@/hooks/use-closing'
import { useDisclosure } from '@/hooks/use-disclosure'
import type { DayReview } from '@/types/closing.type'

interface CloseDayFooterProps {
  review: DayReview
  onClosed?: () => void
}

export function CloseDayFooter({ review, onClosed }: CloseDayFooterProps) {
  const { t } = useTranslation()
  const closeDay = useCloseDay()
  const confirming = useDisclosure()

  function close() {
    confirming.close()
    closeDay.run(review.day, onClosed)
  }

  return (
    <Footer error={closeDay.error}>
      <FooterButton
        label={t(review.summary ? 'closing.again.open' : 'closing.close')}
        onPress={review.summary ? confirming.open : close}
      />
      {confirming.isOpen && (
        <Dialog
          title={t('closing.again.title')}
          body={t('closing.again.body')}
          action={{ label: t('closing.again.confirm'), onPress: close }}
          onClose={confirming.close}
        />
      )}
    </Footer>
  )
}
