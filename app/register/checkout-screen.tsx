import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CheckoutForm } from '@/components/checkout/checkout-form'
import { StackHeader } from '@/components/layout/stack-header'
import { useCart, useCartActions } from '@/hooks/use-cart'
import { useCompleteSale } from '@/hooks/use-sales'
import { useSettings } from '@/hooks/use-settings'
import { totalsOf } from '@/rules/totals'
import type { ScreenProps } from '@/types/navigation.type'

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation()
  const { taxRate } = useSettings()
  const { keepPhone } = useCartActions()
  const complete = useCompleteSale()
  // The cart as it was on opening: it empties before this screen has gone.
  const [{ id, lines, typedPhone }] = useState(useCart(({ open }) => open))

  return (
    <>
      <StackHeader title={t('checkout.title')} />
      <CheckoutForm
        totals={totalsOf(lines, taxRate)}
        phone={{ text: typedPhone, onType: keepPhone }}
        saving={complete}
        onComplete={(payment) =>
          complete.run({ id, lines, taxRate, ...payment }, navigation.popToTop)
        }
      />
    </>
  )
}
