import { ChipChoice } from '@/components/ui/chip'
import { useCategories } from '@/hooks/use-categories'
import type { Item } from '@/types/menu.type'

interface CategoryChipsProps {
  value: string | null
  onChange: (categoryId: string | null) => void
  /** Of the chip that picks no category. */
  noneLabel: string
  /** Leaves out the categories that have none of these items. */
  among?: Item[]
}

export function CategoryChips({
  noneLabel,
  among,
  ...choice
}: CategoryChipsProps) {
  const categories = useCategories().filter(
    ({ id }) => among?.some((item) => item.categoryId === id) ?? true,
  )
  return (
    <ChipChoice
      {...choice}
      values={[null, ...categories.map(({ id }) => id)]}
      labelOf={(value) =>
        categories.find(({ id }) => id === value)?.name ?? noneLabel
      }
    />
  )
}
