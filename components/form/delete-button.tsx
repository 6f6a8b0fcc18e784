import { useTranslation } from 'react-i18next'

import { Dialog } from '@/components/ui/dialog'
import { IconButton } from '@/components/ui/icon-button'
import { useDisclosure } from '@/hooks/use-disclosure'

interface DeleteButtonProps {
  name: string
  /** What follows from deleting it. */
  body: string
  onDelete: () => void
}

/** The bin at the end of a row, which asks first. */
export function DeleteButton({ name, body, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation()
  const asking = useDisclosure()
  const label = t('common.deleteNamed', { name })

  function confirm() {
    asking.close()
    onDelete()
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        fill="none"
        label={label}
        onPress={asking.open}
      />
      {asking.isOpen && (
        <Dialog
          title={`${label}?`}
          body={body}
          action={{
            label: t('common.delete'),
            isDestructive: true,
            onPress: confirm,
          }}
          onClose={asking.close}
        />
      )}
    </>
  )
}
