import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { StackHeader } from '@/components/layout/stack-header'
import { CategoryDialog } from '@/components/menu/category-dialog'
import { CategoryRow } from '@/components/menu/category-row'
import { EmptyState } from '@/components/ui/empty-state'
import { useCategories, useReorderCategories } from '@/hooks/use-categories'
import { useDisclosure } from '@/hooks/use-disclosure'

export function CategoriesScreen() {
  const { t } = useTranslation()
  const categories = useCategories()
  const reorder = useReorderCategories()
  const adding = useDisclosure()

  function move(from: number, to: number) {
    const ids = categories.map(({ id }) => id)
    ids.splice(to, 0, ...ids.splice(from, 1))
    reorder.run(ids)
  }

  return (
    <>
      <StackHeader title={t('menu.categories.title')} />
      <Content>
        {categories.length === 0 && (
          <EmptyState
            icon="tag"
            title={t('menu.categories.none.title')}
            body={t('menu.categories.none.body')}
          />
        )}
        {categories.map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            canMove={(offset) => index + offset in categories}
            onMove={(offset) => move(index, index + offset)}
          />
        ))}
      </Content>
      <Footer error={reorder.error}>
        <FooterButton
          icon="plus"
          label={t('menu.categories.add')}
          onPress={adding.open}
        />
      </Footer>
      {adding.isOpen && <CategoryDialog onClose={adding.close} />}
    </>
  )
}
