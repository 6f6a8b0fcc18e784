import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { Loaded } from '@/components/layout/loaded'
import { StackHeader } from '@/components/layout/stack-header'
import { StockAlerts } from '@/components/menu/stock-alerts'
import { PaymentRows } from '@/components/sales/payment-rows'
import { ReceiptSection } from '@/components/sales/receipt-section'
import { SaleHistory } from '@/components/sales/sale-history'
import { SaleSummary } from '@/components/sales/sale-summary'
import { VoidDialog } from '@/components/sales/void-dialog'
import { Card, Section } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/link-row'
import { Text } from '@/components/ui/text'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useSaleRecord } from '@/hooks/use-sales'
import type { ScreenProps } from '@/types/navigation.type'
import type { SaleRecord } from '@/types/revision.type'

type Props = ScreenProps<'SaleDetail'>

function SaleDetail({
  record,
  route,
  navigation,
}: Props & { record: SaleRecord }) {
  const { t } = useTranslation()
  const voiding = useDisclosure()
  const { sale, payments } = record
  const { number, orderNumber } = sale
  const { stockAlerts } = route.params

  return (
    <>
      <Content>
        {stockAlerts && sale.status === 'completed' && (
          <StockAlerts alerts={stockAlerts} />
        )}
        <SaleSummary sale={sale} />
        {sale.note !== '' && (
          <Section title={t('sales.note')}>
            <Text>{sale.note}</Text>
          </Section>
        )}
        {orderNumber !== null && (
          <Card>
            <LinkRow
              icon="calendar"
              title={t('orders.numbered', { number: orderNumber })}
              onPress={() =>
                navigation.navigate('OrderDetail', { number: orderNumber })
              }
            />
          </Card>
        )}
        {payments.length > 0 && (
          <Section title={t('sales.payments')}>
            <PaymentRows payments={payments} />
          </Section>
        )}
        <SaleHistory record={record} />
        <ReceiptSection sale={sale} />
      </Content>
      {sale.status === 'completed' && (
        <Footer>
          <FooterButton
            variant="danger"
            label={t('sales.void.open')}
            onPress={voiding.open}
          />
          <FooterButton
            label={t('sales.edit.open')}
            onPress={() => navigation.navigate('SaleEdit', { number })}
          />
          {voiding.isOpen && (
            <VoidDialog record={record} onClose={voiding.close} />
          )}
        </Footer>
      )}
    </>
  )
}

export function SaleDetailScreen(props: Props) {
  const { t } = useTranslation()
  const { number } = props.route.params
  return (
    <>
      <StackHeader title={t('sales.numbered', { number })} />
      <Loaded query={useSaleRecord(number)}>
        {(record) => <SaleDetail record={record} {...props} />}
      </Loaded>
    </>
  )
}
