import { FormProvider, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormField } from '@/components/form/form-field'
import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { TotalsRows } from '@/components/lines/bill'
import { CustomerFields } from '@/components/orders/customer-fields'
import { DepositFields } from '@/components/orders/deposit-fields'
import { LinesField, PickupField } from '@/components/orders/order-fields'
import { PaidSoFar } from '@/components/orders/paid-so-far'
import { Card, Divider, Section } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useSettings } from '@/hooks/use-settings'
import type { Saving } from '@/hooks/use-write'
import { useZodForm } from '@/hooks/use-zod-form'
import { overpaidByEdit } from '@/rules/order-money'
import { formatPhone } from '@/rules/phone'
import { totalsOf } from '@/rules/totals'
import {
  NO_DEPOSIT,
  orderSchema,
  type OrderValues,
} from '@/schemas/order.schema'
import type { OrderDetails, OrderRecord } from '@/types/order.type'

interface OrderFormProps {
  details: OrderDetails
  /** The order being edited. A new one takes a deposit instead. */
  edited?: OrderRecord
  saving: Saving
  onSave: (values: OrderValues, leave: (navigate?: () => void) => void) => void
}

export function OrderForm({ details, edited, saving, onSave }: OrderFormProps) {
  const { t } = useTranslation()
  const { taxRate } = useSettings()
  const form = useZodForm(orderSchema(taxRate), {
    customerName: details.customerName,
    phone: formatPhone(details.phone ?? ''),
    pickupAt: details.pickupAt,
    lines: details.lines,
    notes: details.notes,
    ...NO_DEPOSIT,
  })
  const { control } = form
  const { discardDialog, leave } = useLeaveGuard(form.formState.isDirty)
  const totals = totalsOf(useWatch({ control, name: 'lines' }), taxRate)
  const givesBack = !!edited && overpaidByEdit(edited, totals) > 0
  const asking = useDisclosure()
  const save = form.handleSubmit((values) => onSave(values, leave))
  // These two cannot take the focus, so they may be scrolled out of sight.
  const { lines, method } = form.formState.errors

  return (
    <FormProvider {...form}>
      <Content>
        <Card>
          <CustomerFields />
          <PickupField />
        </Card>
        <Section title={t('orders.form.lines')} className="gap-1">
          <LinesField />
          <FormField
            control={control}
            name="notes"
            kind="note"
            label={t('orders.notes')}
            placeholder={t('orders.form.notesHint')}
          />
        </Section>
        <Section title={t('checkout.payment')}>
          <TotalsRows totals={totals} />
          <Divider />
          {edited ? (
            <PaidSoFar order={edited} totals={totals} />
          ) : (
            <DepositFields
              label={t('orders.form.deposit')}
              owedCents={totals.totalCents}
            />
          )}
        </Section>
      </Content>
      <Footer error={(lines ?? method)?.message ?? saving.error}>
        <FooterButton
          label={t('orders.form.save')}
          onPress={givesBack ? form.handleSubmit(asking.open) : save}
        />
      </Footer>
      {givesBack && asking.isOpen && (
        <Dialog
          title={t('orders.form.overpaid')}
          error={saving.error}
          action={{ label: t('orders.form.giveBackAndSave'), onPress: save }}
          onClose={asking.close}
        >
          <PaidSoFar order={edited} totals={totals} />
        </Dialog>
      )}
      {discardDialog}
    </FormProvider>
  )
}
