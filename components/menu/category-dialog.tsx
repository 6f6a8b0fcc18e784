import { useTranslation } from 'react-i18next'

import { PromptDialog } from '@/components/form/prompt-dialog'
import { LIMITS } from '@/constants/limits.constant'
import { useSaveCategory } from '@/hooks/use-categories'
import { useNewId } from '@/hooks/use-new-id'
import { nameField } from '@/schemas/field.schema'
import type { Category } from '@/types/menu.type'

interface CategoryDialogProps {
  /** The one to rename. Without it, a new one is added. */
  category?: Category
  onSaved?: (id: string) => void
  onClose: () => void
}

export function CategoryDialog({
  category,
  onSaved,
  onClose,
}: CategoryDialogProps) {
  const { t } = useTranslation()
  const newId = useNewId()
  const save = useSaveCategory()
  const id = category?.id ?? newId

  function finish() {
    onClose()
    onSaved?.(id)
  }

  return (
    <PromptDialog
      title={t(category ? 'menu.categories.rename' : 'menu.categories.add')}
      field={{
        label: t('menu.categories.name'),
        kind: 'name',
        error: save.error,
      }}
      schema={nameField(LIMITS.categoryName)}
      initialText={category?.name}
      action={{ label: t('common.save') }}
      onSubmit={(name) => save.run({ id, name }, finish)}
      onClose={onClose}
    />
  )
}
