import { useFieldArray, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormField } from '@/components/form/form-field'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { useTapShield } from '@/providers/tap-shield-provider'
import type { PurchaseFields } from '@/schemas/purchase.schema'

export function PurchaseLines() {
  const { t } = useTranslation()
  const { control } = useFormContext<PurchaseFields>()
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' })
  const raiseShield = useTapShield(({ raise }) => raise)

  return (
    <Section title={t('purchases.form.lines')} className="pr-1">
      {fields.map(({ id }, index) => {
        const label = t('purchases.form.line', { number: index + 1 })
        return (
          <View key={id} className="flex-row items-start">
            <FormField
              control={control}
              name={`lines.${index}.description`}
              className="flex-1"
              label={label}
            />
            <FormField
              control={control}
              name={`lines.${index}.amountCents`}
              kind="money"
              className="ml-2 w-24"
              label={t('purchases.form.amount')}
            />
            <View className="mt-6">
              <IconButton
                icon="trash-2"
                fill="none"
                label={t('common.remove', { name: label })}
                onPress={() => {
                  raiseShield()
                  remove(index)
                }}
              />
            </View>
          </View>
        )
      })}
      <Button
        variant="link"
        icon="plus"
        label={t('common.addLine')}
        onPress={() => append({ description: '', amountCents: '' })}
      />
    </Section>
  )
}
