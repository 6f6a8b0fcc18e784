import { useTranslation } from 'react-i18next'

import { FormField, FormSwitch } from '@/components/form/form-field'
import { Dialog } from '@/components/ui/dialog'
import { useZodForm } from '@/hooks/use-zod-form'
import { customLineSchema } from '@/schemas/line.schema'
import type { Line } from '@/types/line.type'

interface CustomLineDialogProps {
  needsName?: boolean
  onAdd: (line: Line) => void
  onClose: () => void
}

export function CustomLineDialog({
  needsName = false,
  onAdd,
  onClose,
}: CustomLineDialogProps) {
  const { t } = useTranslation()
  const { control, handleSubmit } = useZodForm(customLineSchema(needsName), {
    unitPriceCents: '',
    name: '',
    taxable: true,
  })
  const add = handleSubmit((line) => {
    onClose()
    onAdd(line)
  })

  return (
    <Dialog
      title={t(needsName ? 'lines.addCustom' : 'lines.custom.title')}
      action={{ label: t('lines.custom.add'), onPress: add }}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={control}
        name="unitPriceCents"
        kind="money"
        label={t('lines.custom.price')}
      />
      <FormField
        control={control}
        name="name"
        label={t(needsName ? 'lines.custom.name' : 'lines.custom.optionalName')}
      />
      <FormSwitch control={control} name="taxable" label={t('lines.taxable')} />
    </Dialog>
  )
}
