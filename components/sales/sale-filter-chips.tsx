import { useTranslation } from 'react-i18next'

import { Chip, ChipRow } from '@/components/ui/chip'
import { PAYMENT_METHODS } from '@/constants/payment.constant'
import type { SaleFilter } from '@/types/sale-list.type'

interface SaleFilterChipsProps {
  filter: SaleFilter
  onChange: (filter: SaleFilter) => void
}

/** One mark and one method can be on together. */
export function SaleFilterChips({ filter, onChange }: SaleFilterChipsProps) {
  const { t } = useTranslation()
  const toggle = <Key extends 'mark' | 'method'>(
    key: Key,
    value: SaleFilter[Key],
  ) => ({
    role: 'checkbox' as const,
    isOn: filter[key] === value,
    onPress: () =>
      onChange({ ...filter, [key]: filter[key] === value ? undefined : value }),
  })

  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('common.all')}
        isOn={!filter.mark && !filter.method}
        onPress={() => onChange({})}
      />
      {(['edited', 'voided'] as const).map((mark) => (
        <Chip
          key={mark}
          label={t(`sales.mark.${mark}`)}
          {...toggle('mark', mark)}
        />
      ))}
      {PAYMENT_METHODS.map((method) => (
        <Chip
          key={method}
          label={t(`common.method.${method}`)}
          {...toggle('method', method)}
        />
      ))}
    </ChipRow>
  )
}
