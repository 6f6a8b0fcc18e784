import { useTranslation } from 'react-i18next'

import { CategoryChips } from '@/components/menu/category-chips'
import { ChipRow } from '@/components/ui/chip'
import type { useShelf } from '@/hooks/use-shelf'

export function ShelfChips({ shelf }: { shelf: ReturnType<typeof useShelf> }) {
  const { t } = useTranslation()
  if (!shelf.onSale.some((item) => item.categoryId)) return null
  return (
    <ChipRow>
      <CategoryChips
        noneLabel={t('common.all')}
        among={shelf.onSale}
        value={shelf.categoryId}
        onChange={shelf.chooseCategory}
      />
    </ChipRow>
  )
}
