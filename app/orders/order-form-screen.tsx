import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { LoadedOnce } from '@/components/layout/loaded'
import { StackHeader } from '@/components/layout/stack-header'
import { OrderForm } from '@/components/orders/order-form'
import { useToday } from '@/hooks/use-clock'
import { useItems } from '@/hooks/use-items'
import { useNewId } from '@/hooks/use-new-id'
import { useCreateOrder, useEditOrder, useOrder } from '@/hooks/use-orders'
import { startOrder } from '@/rules/order-draft'
import type { ScreenProps, StackParams } from '@/types/navigation.type'
import type { OrderRecord } from '@/types/order.type'

function NewOrder({ like }: { like?: OrderRecord }) {
  const navigation = useNavigation()
  const id = useNewId()
  const create = useCreateOrder()
  const show = (number: number) =>
    navigation.dispatch(StackActions.replace('OrderDetail', { number }))

  return (
    <OrderForm
      details={startOrder(useToday(), useItems(), like)}
      saving={create}
      onSave={(values, leave) =>
        create.run({ id, ...values }, (number) => leave(() => show(number)))
      }
    />
  )
}

function EditedOrder({ order }: { order: OrderRecord }) {
  const edit = useEditOrder()
  return (
    <OrderForm
      details={order}
      edited={order}
      saving={edit}
      onSave={(values, leave) =>
        edit.run({ number: order.number, ...values }, () => leave())
      }
    />
  )
}

function FromOrder({ number, action }: NonNullable<StackParams['OrderForm']>) {
  return (
    <LoadedOnce query={useOrder(number)}>
      {(order) =>
        action === 'edit' ? (
          <EditedOrder order={order} />
        ) : (
          <NewOrder like={order} />
        )
      }
    </LoadedOnce>
  )
}

export function OrderFormScreen({
  route: { params },
}: ScreenProps<'OrderForm'>) {
  const { t } = useTranslation()
  const title =
    params?.action === 'edit'
      ? t('orders.form.edit', { number: params.number })
      : t('orders.form.new')
  return (
    <>
      <StackHeader title={title} />
      {params ? <FromOrder {...params} /> : <NewOrder />}
    </>
  )
}
