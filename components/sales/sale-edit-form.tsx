import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { FormProvider, useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { CashField } from '@/components/checkout/cash-field'
import { MethodField } from '@/components/checkout/method-field'
import { FormField } from '@/components/form/form-field'
import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { TotalsRows } from '@/components/lines/bill'
import { EditedLines } from '@/components/sales/edited-lines'
import { RevisionEffects } from '@/components/sales/revision-effects'
import { VoidDialog } from '@/components/sales/void-dialog'
import { Banner } from '@/components/ui/banner'
import { Card, Section } from '@/components/ui/card'
import { FieldError } from '@/components/ui/field'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useEditSale } from '@/hooks/use-sales'
import { useZodForm } from '@/hooks/use-zod-form'
import { cashToAskFor, transfersForEdit, USUAL_CHOICES } from '@/rules/revision'
import { countUnits, isOverLimit, totalsOf } from '@/rules/totals'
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
  const [choices, setChoices] = useState(USUAL_CHOICES)
  const { discardDialog, leave } = useLeaveGuard(form.formState.isDirty)
  const voiding = useDisclosure()
  const edit = useEditSale()

  const totals = totalsOf(lines.value, sale.taxRate)
  const cashDue = cashToAskFor(record, totals.totalCents, tender)
  const isEmpty = countUnits(lines.value) === 0

  const showSale = ({ stockAlerts }: SaleOutcome) =>
    leave(() =>
      navigation.navigate('SaleDetail', { number, stockAlerts }, { pop: true }),
    )
  const save = form.handleSubmit((values) =>
    edit.run({ number, revision, ...choices, ...values }, showSale),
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
        {cashDue !== null && (
          <Card>
            <CashField dueCents={cashDue} hint={t('sales.edit.cashHint')} />
          </Card>
        )}
        {isEmpty ? (
          <Banner message={t('sales.edit.empty')} />
        ) : (
          <Section title={t('sales.edit.preview')}>
            <TotalsRows before={sale} totals={totals} />
            {isOverLimit(totals) && (
              <FieldError error={t('refusals.totalTooLarge')} />
            )}
            <RevisionEffects
              record={record}
              lines={lines.value}
              transfers={transfersForEdit(record, totals.totalCents, tender)}
              choices={choices}
              onChange={setChoices}
            />
          </Section>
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
          onPress={save}
        />
      </Footer>
      {voiding.isOpen && (
        <VoidDialog
          record={record}
          onClose={voiding.close}
          onVoided={() => leave()}
        />
      )}
      {discardDialog}
    </FormProvider>
  )
}
