import { FormProvider, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormField } from '@/components/form/form-field'
import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { StackHeader } from '@/components/layout/stack-header'
import { CategoryPicker } from '@/components/menu/category-picker'
import { ItemPhotoField } from '@/components/menu/item-photo-field'
import {
  AllergenSection,
  PriceSection,
  StockSection,
} from '@/components/menu/item-sections'
import { Card } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/link-row'
import { useItem, useSaveItem } from '@/hooks/use-items'
import { useNewId } from '@/hooks/use-new-id'
import { useZodForm } from '@/hooks/use-zod-form'
import { useDevice } from '@/providers/device-provider'
import { newItem } from '@/rules/menu'
import { withNewPhoto } from '@/rules/photo'
import { fieldsOfItem, itemSchema } from '@/schemas/item.schema'
import type { ScreenProps } from '@/types/navigation.type'

export function ItemFormScreen({ route, navigation }: ScreenProps<'ItemForm'>) {
  const { t } = useTranslation()
  const { id, draft, photoUri } = route.params
  const isNew = id === undefined
  const newId = useNewId()
  const item = useItem(id) ?? newItem(newId)
  const { feedback } = useDevice()

  const form = useZodForm(
    itemSchema,
    withNewPhoto(draft ?? fieldsOfItem(item, isNew), photoUri),
  )
  const { control } = form
  const category = useController({ control, name: 'categoryId' }).field
  const { discardDialog, leave } = useLeaveGuard(
    form.formState.isDirty || !!draft,
  )
  const saveItem = useSaveItem()

  function finish(archived: boolean) {
    if (archived !== item.archived)
      feedback.toast(t(archived ? 'menu.archived' : 'menu.restored'), 'done')
    leave()
  }

  const save = (archived: boolean) =>
    form.handleSubmit((values) =>
      saveItem.run({ item, isNew, values: { ...values, archived } }, () =>
        finish(archived),
      ),
    )

  return (
    <FormProvider {...form}>
      <StackHeader title={t(isNew ? 'menu.form.new' : 'menu.form.edit')} />
      <Content>
        <Card>
          <ItemPhotoField id={id} />
          <FormField
            control={control}
            name="name"
            kind="name"
            label={t('menu.form.name')}
          />
          <CategoryPicker
            label={t('menu.form.category')}
            value={category.value}
            onChange={category.onChange}
          />
        </Card>
        <PriceSection />
        <StockSection stockNow={item.stockCount} />
        {!isNew && (
          <Card>
            <LinkRow
              icon="clock"
              title={t('menu.history.title')}
              onPress={() =>
                navigation.navigate('StockHistory', { itemId: id })
              }
            />
          </Card>
        )}
        <AllergenSection />
      </Content>
      <Footer error={saveItem.error}>
        {!isNew && (
          <FooterButton
            variant="outline"
            label={t(item.archived ? 'menu.restore' : 'menu.archive')}
            onPress={save(!item.archived)}
          />
        )}
        <FooterButton
          label={t('menu.form.save')}
          onPress={save(item.archived)}
        />
      </Footer>
      {discardDialog}
    </FormProvider>
  )
}
