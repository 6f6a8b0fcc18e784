import { useTranslation } from 'react-i18next'

import { LoadedOnce } from '@/components/layout/loaded'
import { StackHeader } from '@/components/layout/stack-header'
import { Scanned } from '@/components/photo/scanned'
import { PurchaseForm } from '@/components/purchases/purchase-form'
import { useToday } from '@/hooks/use-clock'
import { usePurchase } from '@/hooks/use-purchases'
import {
  fieldsOfPurchase,
  fieldsOfScan,
  NO_PURCHASE,
} from '@/schemas/purchase.schema'
import type { ScreenProps } from '@/types/navigation.type'

function SavedPurchase({ id }: { id: string }) {
  return (
    <LoadedOnce query={usePurchase(id)}>
      {(saved) =>
        saved && <PurchaseForm saved={saved} fields={fieldsOfPurchase(saved)} />
      }
    </LoadedOnce>
  )
}

function NewPurchase({ photoUri }: { photoUri?: string }) {
  const today = useToday()
  if (!photoUri)
    return <PurchaseForm fields={{ ...NO_PURCHASE, purchasedOn: today }} />
  return (
    <Scanned photoUri={photoUri}>
      {(lines) => <PurchaseForm fields={fieldsOfScan(photoUri, lines)} />}
    </Scanned>
  )
}

export function PurchaseFormScreen({ route }: ScreenProps<'PurchaseForm'>) {
  const { t } = useTranslation()
  const { id, photoUri } = route.params
  return (
    <>
      <StackHeader
        title={t(id ? 'purchases.form.edit' : 'purchases.form.new')}
      />
      {id ? <SavedPurchase id={id} /> : <NewPurchase photoUri={photoUri} />}
    </>
  )
}
