import { useTranslation } from 'react-i18next'

import { CategoryChips } from '@/components/menu/category-chips'
import { CategoryDialog } from '@/components/menu/category-dialog'
import { Button } from '@/components/ui/button'
import { ChipWrap } from '@/components/ui/chip'
import { Field } from '@/components/ui/field'
import { useDisclosure } from '@/hooks/use-disclosure'

interface CategoryPickerProps {
  label: string
  value: string | null
  onChange: (categoryId: string | null) => void
}

export function CategoryPicker({
  label,
  value,
  onChange,
}: CategoryPickerProps) {
  const { t } = useTranslation()
  const adding = useDisclosure()
  return (
    <Field label={label}>
      <ChipWrap>
        <CategoryChips
          noneLabel={t('menu.categories.uncategorized')}
          value={value}
          onChange={onChange}
        />
        <Button
          variant="link"
          icon="plus"
          className="px-2"
          label={t('menu.categories.add')}
          onPress={adding.open}
        />
      </ChipWrap>
      {adding.isOpen && (
        <CategoryDialog onSaved={onChange} onClose={adding.close} />
      )}
    </Field>
  )
}
