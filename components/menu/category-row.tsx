import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DeleteButton } from '@/components/form/delete-button'
import { CategoryDialog } from '@/components/menu/category-dialog'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { LinkRow } from '@/components/ui/link-row'
import { useDeleteCategory } from '@/hooks/use-categories'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useItems } from '@/hooks/use-items'
import type { Category } from '@/types/menu.type'

interface CategoryRowProps {
  category: Category
  canMove: (offset: number) => boolean
  onMove: (offset: number) => void
}

const MOVES = [
  { way: 'up', offset: -1 },
  { way: 'down', offset: 1 },
] as const

export function CategoryRow({ category, canMove, onMove }: CategoryRowProps) {
  const { t } = useTranslation()
  const { id, name } = category
  const count = useItems().filter((item) => item.categoryId === id).length
  const deleteCategory = useDeleteCategory()
  const renaming = useDisclosure()

  return (
    <Card
      testID="category-row"
      className="flex-row items-center gap-0 py-2 pr-1"
    >
      <View className="flex-1 pr-3">
        <LinkRow
          title={name}
          detail={t('common.items', { count })}
          endIcon="edit-2"
          onPress={renaming.open}
        />
      </View>
      {MOVES.map(({ way, offset }) => (
        <IconButton
          key={way}
          icon={`arrow-${way}`}
          fill="none"
          label={t(`menu.categories.${way}`, { name })}
          disabled={!canMove(offset)}
          onPress={() => onMove(offset)}
        />
      ))}
      <DeleteButton
        name={name}
        body={t('menu.categories.deleteBody')}
        onDelete={() => deleteCategory.run(id)}
      />
      {renaming.isOpen && (
        <CategoryDialog category={category} onClose={renaming.close} />
      )}
    </Card>
  )
}
