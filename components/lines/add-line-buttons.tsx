import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CustomLineDialog } from '@/components/lines/custom-line-dialog'
import { ItemPickerDialog } from '@/components/lines/item-picker-dialog'
import { Button } from '@/components/ui/button'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useDevice } from '@/providers/device-provider'
import { hasRoomFor } from '@/rules/cart'
import { lineOfItem } from '@/rules/menu'
import type { Line } from '@/types/line.type'

interface AddLineButtonsProps {
  lines: Line[]
  onAdd: (line: Line) => void
}

export function AddLineButtons({ lines, onAdd }: AddLineButtonsProps) {
  const { t } = useTranslation()
  const picker = useDisclosure()
  const custom = useDisclosure()
  const { feedback } = useDevice()

  const add = (line: Line) =>
    hasRoomFor(lines, line)
      ? onAdd(line)
      : feedback.toast(t('refusals.qtyTooLarge'), 'error')

  return (
    <View className="flex-row flex-wrap gap-x-6">
      <Button
        variant="link"
        icon="plus"
        label={t('lines.addItem')}
        onPress={picker.open}
      />
      <Button
        variant="link"
        icon="edit-3"
        label={t('lines.addCustom')}
        onPress={custom.open}
      />
      {picker.isOpen && (
        <ItemPickerDialog
          onPick={(item) => add(lineOfItem(item))}
          onClose={picker.close}
        />
      )}
      {custom.isOpen && (
        <CustomLineDialog needsName onAdd={onAdd} onClose={custom.close} />
      )}
    </View>
  )
}
