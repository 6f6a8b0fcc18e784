import { StackActions, useNavigation } from '@react-navigation/native'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { PaperPhoto } from '@/components/photo/paper-photo'
import { PurchaseFields } from '@/components/purchases/purchase-fields'
import { PurchaseLines } from '@/components/purchases/purchase-lines'
import { Banner } from '@/components/ui/banner'
import { Section } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { Text } from '@/components/ui/text'
import { useToday } from '@/hooks/use-clock'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useNewId } from '@/hooks/use-new-id'
import { usePhotoUri } from '@/hooks/use-photo'
import { useDeletePurchase, useSavePurchase } from '@/hooks/use-purchases'
import { useZodForm } from '@/hooks/use-zod-form'
import {
  purchaseSchema,
  type PurchaseFields as Fields,
} from '@/schemas/purchase.schema'
import type { Purchase } from '@/types/purchase.type'
import { formatMoney } from '@/utils/format-number'

function DeletePurchase({
  purchase,
  onDeleted,
}: {
  purchase: Purchase
  onDeleted: () => void
}) {
  const { t } = useTranslation()
  const deletePurchase = useDeletePurchase()
  const confirming = useDisclosure()
  const { vendor, totalCents } = purchase
  return (
    <>
      <FooterButton
        variant="danger"
        label={t('common.delete')}
        onPress={confirming.open}
      />
      {confirming.isOpen && (
        <Dialog
          title={t('purchases.delete.title')}
          body={t('purchases.delete.body', {
            vendor,
            amount: formatMoney(totalCents),
          })}
          error={deletePurchase.error}
          action={{
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => deletePurchase.run(purchase, onDeleted),
          }}
          onClose={confirming.close}
        />
      )}
    </>
  )
}

interface PurchaseFormProps {
  fields: Fields
  /** The purchase as it is stored, when this is an edit. */
  saved?: Purchase
}

export function PurchaseForm({ fields, saved }: PurchaseFormProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const form = useZodForm(purchaseSchema(useToday()), fields)
  const photoUri = usePhotoUri(fields.photo)
  const isFreshScan = !saved && photoUri !== null
  const { discardDialog, leave } = useLeaveGuard(
    form.formState.isDirty || isFreshScan,
  )
  const savePurchase = useSavePurchase()
  const newId = useNewId()

  const showMonth = (day: string) =>
    leave(() => navigation.dispatch(StackActions.popTo('Purchases', { day })))
  const save = form.handleSubmit((values) =>
    savePurchase.run({ id: newId, photoName: null, ...saved, ...values }, () =>
      showMonth(values.purchasedOn),
    ),
  )

  return (
    <FormProvider {...form}>
      {photoUri !== null && <PaperPhoto uri={photoUri} />}
      <Content>
        {isFreshScan && (
          <Banner
            message={t(
              fields.ocrText ? 'purchases.form.check' : 'photo.unread',
            )}
          />
        )}
        <PurchaseFields />
        <PurchaseLines />
        {fields.ocrText !== null && (
          <Section title={t('purchases.form.scannedText')}>
            <Text selectable variant="caption" tone="muted">
              {fields.ocrText}
            </Text>
          </Section>
        )}
      </Content>
      <Footer error={savePurchase.error}>
        {saved && <DeletePurchase purchase={saved} onDeleted={() => leave()} />}
        <FooterButton label={t('purchases.form.save')} onPress={save} />
      </Footer>
      {discardDialog}
    </FormProvider>
  )
}
