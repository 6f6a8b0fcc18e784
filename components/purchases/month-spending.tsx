import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { Divider, Section } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { LinkRow } from '@/components/ui/link-row'
import { ValueRow } from '@/components/ui/value-row'
import { PURCHASE_CATEGORIES } from '@/constants/purchase.constant'
import { costOfGoods, spentOn, totalSpent } from '@/rules/spending'
import type { Spending } from '@/types/purchase.type'
import { formatDate } from '@/utils/format-date'
import { formatMoney, formatShare } from '@/utils/format-number'
import { dotted } from '@/utils/text'

function CostOfGoods({ spending }: { spending: Spending }) {
  const { t } = useTranslation()
  const { wasteCostCents, revenueCents } = spending
  const cents = costOfGoods(spending)
  return (
    <Section title={t('purchases.costOfGoods')}>
      <ValueRow
        label={t('purchases.category.ingredients')}
        value={formatMoney(spentOn(spending, 'ingredients'))}
      />
      <ValueRow
        label={t('closing.waste.title')}
        value={formatMoney(wasteCostCents)}
      />
      <Divider />
      <ValueRow
        isTotal
        label={t('purchases.costOfGoods')}
        value={formatMoney(cents)}
      />
      <ValueRow
        label={t('purchases.shareOfRevenue', {
          revenue: formatMoney(revenueCents),
        })}
        value={formatShare(cents, revenueCents)}
      />
    </Section>
  )
}

function PurchaseRows({ spending: { purchases } }: { spending: Spending }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (purchases.length === 0) {
    return (
      <EmptyState
        icon="shopping-cart"
        title={t('purchases.none.title')}
        body={t('purchases.none.body')}
      />
    )
  }
  return (
    <Section title={t('purchases.count', { count: purchases.length })}>
      {purchases.map(({ id, vendor, purchasedOn, category, totalCents }) => (
        <LinkRow
          key={id}
          title={vendor}
          detail={dotted(
            formatDate(purchasedOn),
            t(`purchases.category.${category}`),
          )}
          value={formatMoney(totalCents)}
          onPress={() => navigation.navigate('PurchaseForm', { id })}
        />
      ))}
    </Section>
  )
}

export function MonthSpending({ spending }: { spending: Spending }) {
  const { t } = useTranslation()
  return (
    <Content>
      <Section title={t('purchases.spending')}>
        {PURCHASE_CATEGORIES.map((category) => (
          <ValueRow
            key={category}
            label={t(`purchases.category.${category}`)}
            value={formatMoney(spentOn(spending, category))}
          />
        ))}
        <Divider />
        <ValueRow
          isTotal
          label={t('lines.total')}
          value={formatMoney(totalSpent(spending))}
        />
      </Section>
      <CostOfGoods spending={spending} />
      <PurchaseRows spending={spending} />
    </Content>
  )
}
