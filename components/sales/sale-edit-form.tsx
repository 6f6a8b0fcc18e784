import { useNavigation } from '@react-navigation/native'
import { FormProvider, useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MethodField } from '@/components/checkout/method-field'
import { FormField } from '@/components/form/form-field'
import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { CashAgain } from '@/components/sales/cash-again'
import { EditPreview } from '@/components/sales/edit-preview'
import { EditedLines } from '@/components/sales/edited-lines'
import { MoneyEffects } from '@/components/sales/revision-effects'
import { VoidDialog } from '@/components/sales/void-dialog'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useRevisionPlan } from '@/hooks/use-revision-plan'
import { useEditSale } from '@/hooks/use-sales'
import { useZodForm } from '@/hooks/use-zod-form'
import { cashToAskFor, transfersForEdit } from '@/rules/revision'
import { countUnits, totalsOf } from '@/rules/totals'
import { saleEditSchema } from '@/schemas/revision.schema'
import type { SaleRecord } from '@/types/revision.type'
import type { SaleOutcome } from '@/types/sale.type'

export function SaleEditForm({ record }: { record: SaleRecord }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sale } = record
  const { number, revision } = sale

  const form = useZodForm(saleEditSchema(record), {
    lines: sale.lines,
    method: sale.method,
    cash: '',
    note: sale.note,
  })
  const { control } = form
  const lines = useController({ control, name: 'lines' }).field
  const tender = { method: useWatch({ control, name: 'method' }) }
  const { discardDialog, leave } = useLeaveGuard(form.formState.isDirty)
  const voiding = useDisclosure()
  const asking = useDisclosure()
  const edit = useEditSale()

  const totals = totalsOf(lines.value, sale.taxRate)
  const cashDue = cashToAskFor(record, totals.totalCents, tender)
  const isEmpty = countUnits(lines.value) === 0
  const plan = useRevisionPlan(
    record,
    lines.value,
    transfersForEdit(record, totals.totalCents, tender),
  )

  const showSale = ({ stockAlerts }: SaleOutcome) =>
    leave(() =>
      navigation.navigate('SaleDetail', { number, stockAlerts }, { pop: true }),
    )
  const save = form.handleSubmit((values) =>
    edit.run({ number, revision, ...plan.choices, ...values }, showSale),
  )

  return (
    <FormProvider {...form}>
      <Content>
        <EditedLines
          sold={sale.lines}
          lines={lines.value}
          onChange={lines.onChange}
        />
        {Math.max(sale.totalCents, totals.totalCents) > sale.depositCents && (
          <MethodField />
        )}
        {cashDue !== null && <CashAgain sale={sale} dueCents={cashDue} />}
        {isEmpty ? (
          <Banner message={t('sales.edit.empty')} />
        ) : (
          <EditPreview sale={sale} totals={totals} plan={plan} {...tender} />
        )}
        <Card>
          <FormField
            control={control}
            name="note"
            kind="note"
            label={t('sales.note')}
          />
        </Card>
      </Content>
      <Footer error={edit.error}>
        <FooterButton
          variant="danger"
          label={t('sales.void.open')}
          onPress={voiding.open}
        />
        <FooterButton
          label={t('common.saveChanges')}
          disabled={isEmpty || !form.formState.isDirty}
          onPress={plan.awaitsAnswer ? form.handleSubmit(asking.open) : save}
        />
      </Footer>
      {voiding.isOpen && (
        <VoidDialog
          record={record}
          onClose={voiding.close}
          onVoided={() => leave()}
        />
      )}
      {asking.isOpen && (
        <Dialog
          title={t('sales.edit.beforeSaving')}
          error={edit.error}
          action={{ label: t('common.saveChanges'), onPress: save }}
          onClose={asking.close}
        >
          <MoneyEffects plan={plan} />
        </Dialog>
      )}
      {discardDialog}
    </FormProvider>
  )
}
