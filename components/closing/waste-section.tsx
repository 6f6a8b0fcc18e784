import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DeleteButton } from '@/components/form/delete-button'
import { PromptDialog } from '@/components/form/prompt-dialog'
import { ItemPickerDialog } from '@/components/lines/item-picker-dialog'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { ValueRow } from '@/components/ui/value-row'
import { LIMITS } from '@/constants/limits.constant'
import { useDeleteWaste, useLogWaste } from '@/hooks/use-closing'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useNewId } from '@/hooks/use-new-id'
import { figuresOf } from '@/rules/closing'
import { describeLine } from '@/rules/wording'
import { countField } from '@/schemas/field.schema'
import type { DayReview } from '@/types/closing.type'
import type { Item } from '@/types/menu.type'
import type { DayKey } from '@/types/period.type'
import { formatMoney } from '@/utils/format-number'

interface WasteDialogProps {
  day: DayKey
  item: Item
  onClose: () => void
}

function WasteDialog({ day, item, onClose }: WasteDialogProps) {
  const { t } = useTranslation()
  const id = useNewId()
  const log = useLogWaste()
  return (
    <PromptDialog
      title={item.name}
      body={t('closing.waste.cost', { cost: formatMoney(item.unitCostCents) })}
      field={{ label: t('lines.qty'), kind: 'count', error: log.error }}
      schema={countField(1, LIMITS.qty)}
      action={{ label: t('closing.waste.log') }}
      onSubmit={(qty) => log.run({ id, day, itemId: item.id, qty }, onClose)}
      onClose={onClose}
    />
  )
}

export function WasteSection({ review }: { review: DayReview }) {
  const { t } = useTranslation()
  const deleteWaste = useDeleteWaste()
  const picker = useDisclosure()
  const [wasted, setWasted] = useState<Item | null>(null)

  return (
    <Section
      title={t('closing.waste.title')}
      aside={formatMoney(figuresOf(review).wasteCostCents)}
      className="gap-0 py-2 pr-1"
    >
      {review.waste.map((entry) => (
        <View key={entry.id} className="flex-row items-center">
          <View className="flex-1">
            <ValueRow
              label={describeLine(entry)}
              value={formatMoney(entry.costCents)}
            />
          </View>
          <DeleteButton
            name={describeLine(entry)}
            body={t('closing.waste.deleteBody')}
            onDelete={() => deleteWaste.run(entry.id)}
          />
        </View>
      ))}
      <Button
        variant="link"
        icon="plus"
        label={t('closing.waste.log')}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <ItemPickerDialog onPick={setWasted} onClose={picker.close} />
      )}
      {wasted && (
        <WasteDialog
          day={review.day}
          item={wasted}
          onClose={() => setWasted(null)}
        />
      )}
    </Section>
  )
}
