import { memo } from 'react'
import { useController, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormField } from '@/components/form/form-field'
import { CategoryChips } from '@/components/menu/category-chips'
import { Card } from '@/components/ui/card'
import { ChipRow } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { Pill } from '@/components/ui/pill'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useItems } from '@/hooks/use-items'
import { hasItemNamed } from '@/rules/menu'
import type { MenuScanFields } from '@/schemas/menu-scan.schema'

export const ScannedItemRow = memo(function ScannedItemRow({
  index,
}: {
  index: number
}) {
  const { t } = useTranslation()
  const { control } = useFormContext<MenuScanFields>()
  const row = `rows.${index}` as const
  const tick = useController({ control, name: `${row}.isTicked` }).field
  const category = useController({ control, name: `${row}.categoryId` }).field
  const name = useWatch({ control, name: `${row}.name` })
  const isKnown = hasItemNamed(useItems(), name)

  return (
    <Card testID="scanned-item" className="gap-1 px-0 py-1">
      <Touchable
        role="checkbox"
        aria-label={t('menu.scan.tick', { name })}
        aria-checked={tick.value}
        className="min-h-11 flex-row items-center gap-2 px-4"
        onPress={() => tick.onChange(!tick.value)}
      >
        <Icon
          name={tick.value ? 'check-square' : 'square'}
          tone={tick.value ? 'accent' : 'muted'}
          size={22}
        />
        <Text variant="strong" className="flex-1">
          {t(tick.value ? 'menu.scan.included' : 'menu.scan.skipped')}
        </Text>
        {isKnown && <Pill tone="warning" label={t('menu.scan.known')} />}
      </Touchable>
      <View className="flex-row gap-3 px-4">
        <FormField
          control={control}
          name={`${row}.name`}
          className="flex-1"
          label={t('menu.form.name')}
        />
        <FormField
          control={control}
          name={`${row}.priceCents`}
          kind="money"
          className="w-24"
          label={t('menu.form.priceCents')}
        />
      </View>
      <ChipRow>
        <CategoryChips
          noneLabel={t('menu.categories.uncategorized')}
          value={category.value}
          onChange={category.onChange}
        />
      </ChipRow>
    </Card>
  )
})
