import { useState } from 'react'
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { CategoryPicker } from '@/components/menu/category-picker'
import { ScannedItemRow } from '@/components/menu/scanned-item-row'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { useCreateItems, useItems } from '@/hooks/use-items'
import { useZodForm } from '@/hooks/use-zod-form'
import { fieldsOfMenu, menuScanSchema } from '@/schemas/menu-scan.schema'

export function MenuReview({ lines }: { lines: string[] }) {
  const { t } = useTranslation()
  const menu = useItems()
  const [found] = useState(() => fieldsOfMenu(lines, menu))
  const form = useZodForm(menuScanSchema, found)
  const { control } = form
  const { fields, append } = useFieldArray({ control, name: 'rows' })
  const count = useWatch({
    control,
    name: 'rows',
    compute: (rows) => rows.filter((row) => row.isTicked).length,
  })
  const [categoryId, setCategoryId] = useState<string | null>(null)
  const { discardDialog, leave } = useLeaveGuard(form.formState.isDirty)
  const create = useCreateItems()

  function tickAll(isTicked: boolean) {
    for (const index of fields.keys())
      form.setValue(`rows.${index}.isTicked`, isTicked)
  }

  function assignAll(chosenId: string | null) {
    setCategoryId(chosenId)
    for (const index of fields.keys()) {
      form.setValue(`rows.${index}.categoryId`, chosenId, { shouldDirty: true })
    }
  }

  return (
    <FormProvider {...form}>
      <Content>
        <Banner
          message={
            found.rows.length
              ? t('menu.scan.found', { count: found.rows.length })
              : t('photo.unread')
          }
        />
        <Card>
          <CategoryPicker
            label={t('menu.scan.categoryForAll')}
            value={categoryId}
            onChange={assignAll}
          />
          <Button
            variant="link"
            icon={count ? 'square' : 'check-square'}
            label={t(count ? 'menu.scan.tickNone' : 'menu.scan.tickAll')}
            onPress={() => tickAll(count === 0)}
          />
        </Card>
        {fields.map(({ id }, index) => (
          <ScannedItemRow key={id} index={index} />
        ))}
        <Button
          variant="link"
          icon="plus"
          label={t('common.addLine')}
          onPress={() =>
            append({ isTicked: true, name: '', priceCents: '', categoryId })
          }
        />
      </Content>
      <Footer error={create.error}>
        <FooterButton
          label={t('menu.scan.create', { count })}
          disabled={count === 0}
          onPress={form.handleSubmit(({ items }) =>
            create.run(items, () => leave()),
          )}
        />
      </Footer>
      {discardDialog}
    </FormProvider>
  )
}
