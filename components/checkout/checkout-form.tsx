import { useMemo, type PropsWithChildren, type ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PaymentFields } from '@/components/checkout/payment-fields'
import { ReceiptPhoneField } from '@/components/checkout/receipt-phone-field'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useStayWhile } from '@/hooks/use-stay'
import type { Saving } from '@/hooks/use-write'
import { useZodForm } from '@/hooks/use-zod-form'
import { describeBalance, describeParts } from '@/rules/wording'
import { checkoutSchema, type CheckoutPayment } from '@/schemas/checkout.schema'
import type { Totals } from '@/types/line.type'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

interface CheckoutFormProps {
  totals: Totals
  /** What a pre-order has had paid on it already. */
  depositCents?: number
  customerName?: string
  /** Stands beside Complete. */
  otherChoice?: ReactNode
  /** The receipt phone typed so far, and where to keep it while away. */
  phone?: { text: string; onType: (text: string) => void }
  saving: Saving
  onComplete: (payment: CheckoutPayment) => void
}

/** Collects what is due. Its children, if any, list what is being paid for. */
export function CheckoutForm({
  totals,
  depositCents = 0,
  customerName,
  otherChoice,
  phone,
  saving,
  onComplete,
  children,
}: PropsWithChildren<CheckoutFormProps>) {
  const { t } = useTranslation()
  const dueCents = totals.totalCents - depositCents
  const form = useZodForm(
    useMemo(() => checkoutSchema(dueCents), [dueCents]),
    // With nothing due there is no method to choose.
    {
      method: dueCents > 0 ? null : 'other',
      cash: '',
      phone: phone?.text ?? '',
    },
  )
  const due = describeBalance(dueCents)
  useStayWhile(saving.isPending)

  return (
    <FormProvider {...form}>
      <Content>
        <Card accessible className="items-center gap-0.5">
          <Text tone="muted" className="text-center">
            {dotted(customerName, depositCents ? due.label : t('lines.total'))}
          </Text>
          <Text variant="hero">{due.value}</Text>
          <Text variant="caption" tone="muted" className="text-center">
            {depositCents
              ? t('checkout.lessDeposit', {
                  total: formatMoney(totals.totalCents),
                  deposit: formatMoney(depositCents),
                })
              : dotted(...describeParts(totals))}
          </Text>
        </Card>
        {dueCents > 0 && <PaymentFields dueCents={dueCents} />}
        {children}
        <ReceiptPhoneField onType={phone?.onType} />
      </Content>
      <Footer error={saving.error}>
        {otherChoice}
        <FooterButton
          label={t('checkout.complete')}
          busy={saving.isPending}

          onPress={form.handleSubmit((payment) => onComplete(payment))}
        />
      </Footer>
    </FormProvider>
  )
}
