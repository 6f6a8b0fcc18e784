import { useEffect, useRef } from 'react'
import { useController, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormField, FormSwitch } from '@/components/form/form-field'
import { Section } from '@/components/ui/card'
import { Chip, ChipWrap } from '@/components/ui/chip'
import { ValueRow } from '@/components/ui/value-row'
import { MAJOR_ALLERGENS } from '@/rules/allergens'
import { describeMargin } from '@/rules/wording'
import { moneyField } from '@/schemas/field.schema'
import type { ItemFields } from '@/schemas/item.schema'

export function PriceSection() {
  const { t } = useTranslation()
  const { control } = useFormContext<ItemFields>()
  const [priceCents = 0, unitCostCents = 0] = useWatch({
    control,
    name: ['priceCents', 'unitCostCents'],
  }).map((text) => moneyField.safeParse(text).data)

  return (
    <Section title={t('menu.form.money')}>
      <View className="flex-row gap-3">
        {(['priceCents', 'unitCostCents'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            kind="money"
            className="flex-1"
            label={t(`menu.form.${name}`)}
          />
        ))}
      </View>
      <ValueRow
        label={t('menu.form.margin')}
        tone={unitCostCents > priceCents ? 'danger' : 'ink'}
        value={describeMargin({ priceCents, unitCostCents })}
      />
      <FormSwitch
        control={control}
        name="taxable"
        label={t('lines.taxable')}
        hint={t('menu.form.taxableHint')}
      />
    </Section>
  )
}

export function StockSection({ stockNow }: { stockNow: number | null }) {
  const { t } = useTranslation()
  const { control, getValues, resetField } = useFormContext<ItemFields>()
  const stock = String(stockNow ?? '')
  const lastStock = useRef(stock)

  // Until it is typed in, the field follows sales made while the form is open.
  useEffect(() => {
    const isUntouched = getValues('stockCount') === lastStock.current
    if (isUntouched) resetField('stockCount', { defaultValue: stock })
    lastStock.current = stock
  }, [getValues, resetField, stock])

  return (
    <Section title={t('menu.form.stock')}>
      <FormSwitch
        control={control}
        name="availableToday"
        label={t('menu.availableToday')}
        hint={t('menu.form.availableHint')}
      />
      <View className="flex-row gap-3">
        {(['stockCount', 'lowStockThreshold'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            kind="count"
            className="flex-1"
            label={t(`menu.form.${name}`)}
            hint={t(`menu.form.${name}Hint`)}
          />
        ))}
      </View>
    </Section>
  )
}

export function AllergenSection() {
  const { t } = useTranslation()
  const { control } = useFormContext<ItemFields>()
  const { value: ticked, onChange } = useController({
    control,
    name: 'allergens',
  }).field
  const toggle = (toggled: string) =>
    onChange(
      MAJOR_ALLERGENS.filter(
        (name) => ticked.includes(name) !== (name === toggled),
      ),
    )

  return (
    <Section title={t('menu.form.allergens')}>
      <ChipWrap>
        {MAJOR_ALLERGENS.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isOn={ticked.includes(name)}
            onPress={() => toggle(name)}
          />
        ))}
      </ChipWrap>
      <FormField
        control={control}
        name="otherAllergens"
        label={t('menu.form.otherAllergens')}
        hint={t('menu.form.otherAllergensHint')}
      />
    </Section>
  )
}
