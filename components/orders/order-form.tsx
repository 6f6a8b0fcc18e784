import { FormProvider, useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField } from '@/components/form/date-field'
import { FormField } from '@/components/form/form-field'
import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { AddLineButtons } from '@/components/lines/add-line-buttons'
import { TotalsRows } from '@/components/lines/bill'
import { QtyLineRow } from '@/components/lines/qty-line-row'
import { CustomerFields } from '@/components/orders/customer-fields'
import { DepositFields } from '@/components/orders/deposit-fields'
import { PaidSoFar } from '@/components/orders/paid-so-far'
import { Banner } from '@/components/ui/banner'
import { Card, Divider, Section } from '@/components/ui/card'
import { FieldError } from '@/components/ui/field'
import { useMinute } from '@/hooks/use-clock'
import { useItems } from '@/hooks/use-items'
import { useSettings } from '@/hooks/use-settings'
import type { Saving } from '@/hooks/use-write'
import { useZodForm } from '@/hooks/use-zod-form'
import { withLine, withoutEmpty, withQty } from '@/rules/cart'
import { formatPhone } from '@/rules/phone'
import { totalsOf } from '@/rules/totals'
import {
  NO_DEPOSIT,
  orderSchema,
  type OrderFields,
  type OrderValues,
} from '@/schemas/order.schema'
import type { OrderDetails, OrderRecord } from '@/types/order.type'

function PickupField() {
  const { t } = useTranslation()
  const now = useMinute()
  const { field } = useController<OrderFields, 'pickupAt'>({ name: 'pickupAt' })
  return (
    <>
      <DateField
        mode="datetime"
        label={t('orders.form.pickup')}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value < now && <Banner message={t('orders.form.pastPickup')} />}
    </>
  )
}

function LinesField() {
  const { t } = useTranslation()
  const archived = useItems().filter((item) => item.archived)
  const { field, fieldState } = useController<OrderFields, 'lines'>({
    name: 'lines',
  })
  const { value: lines, onChange } = field
  return (
    <>
      {lines.map((line, index) => (
        <QtyLineRow
          key={index}
          line={line}
          remark={
            archived.some(({ id }) => id === line.itemId)
              ? t('orders.form.archived')
              : undefined
          }
          onChange={(qty) => onChange(withoutEmpty(withQty(lines, line, qty)))}
        />
      ))}
      <AddLineButtons
        lines={lines}
        onAdd={(line) => onChange(withLine(lines, line))}
      />
      <FieldError error={fieldState.error?.message} />
    </>
  )
}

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
      <Footer error={saving.error}>
        <FooterButton
          label={t('orders.form.save')}
          onPress={form.handleSubmit((values) => onSave(values, leave))}
        />
      </Footer>
      {discardDialog}
    </FormProvider>
  )
}
