import { useTranslation } from 'react-i18next'

import { PromptDialog } from '@/components/form/prompt-dialog'
import { useErase } from '@/hooks/use-setup'
import { eraseWordField } from '@/schemas/pin.schema'

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const erase = useErase()
  return (
    <PromptDialog
      title={t('pin.erase.title')}
      body={t('pin.erase.body')}
      field={{ label: t('pin.erase.label') }}
      schema={eraseWordField}
      action={{
        label: t('pin.erase.confirm'),
        isDestructive: true,
      }}
      onSubmit={() => {
        // When two stacked dialogs close at once, iOS leaves the lower one up.
        onClose()
        erase.run()
      }}
      onClose={onClose}
    />
  )
}
