import { useTranslation } from 'react-i18next'

import { Footer, FooterButton } from '@/components/layout/footer'
import { Loaded } from '@/components/layout/loaded'
import { PeriodStepper } from '@/components/layout/period-stepper'
import { StackHeader } from '@/components/layout/stack-header'
import { usePhotoPicker } from '@/components/photo/use-photo-picker'
import { MonthSpending } from '@/components/purchases/month-spending'
import { useToday } from '@/hooks/use-clock'
import { useSpending } from '@/hooks/use-purchases'
import { periodOf } from '@/rules/period'
import type { ScreenProps } from '@/types/navigation.type'

export function PurchasesScreen({
  route,
  navigation,
}: ScreenProps<'Purchases'>) {
  const { t } = useTranslation()
  const today = useToday()
  const shownDay = route.params?.day ?? today
  const typeOne = () => navigation.navigate('PurchaseForm', {})
  const picker = usePhotoPicker({
    title: t('purchases.scan'),
    getErrand: () => ({ screen: 'PurchaseForm', params: {} }),
    onPhoto: (photoUri) => navigation.navigate('PurchaseForm', { photoUri }),
    onTypeInstead: typeOne,
  })

  return (
    <>
      <StackHeader title={t('tabs.more.Purchases.title')}>
        <PeriodStepper
          kind="month"
          day={shownDay}
          onChange={(day) => navigation.setParams({ day })}
        />
      </StackHeader>
      <Loaded query={useSpending(periodOf('month', shownDay))}>
        {(spending) => <MonthSpending spending={spending} />}
      </Loaded>
      <Footer>
        <FooterButton
          variant="outline"
          label={t('photo.typeInstead')}
          onPress={typeOne}
        />
        <FooterButton label={t('purchases.scan')} onPress={picker.open} />
      </Footer>
      {picker.sheet}
    </>
  )
}
