import { useNavigation } from '@react-navigation/native'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { TabHeader } from '@/components/layout/tab-header'
import { LockButton } from '@/components/pin/lock-button'
import { Card, Divider } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { LinkRow } from '@/components/ui/link-row'
import { useEnterCustomerMode } from '@/hooks/use-customer-mode'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useIsUnlocked } from '@/hooks/use-unlock'

const PLACES = [
  { screen: 'Transactions', icon: 'file-text' },
  { screen: 'Purchases', icon: 'shopping-cart' },
  { screen: 'EndOfDay', icon: 'moon' },
  { screen: 'CustomerMenu', icon: 'eye' },
  { screen: 'Settings', icon: 'settings' },
] as const

function HandOverDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const enter = useEnterCustomerMode()
  return (
    <Dialog
      title={t('customer.enter.title')}
      body={t('customer.enter.body')}
      error={enter.error}
      action={{ label: t('customer.enter.confirm'), onPress: enter.run }}
      onClose={onClose}
    />
  )
}

export function MoreScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isUnlocked = useIsUnlocked()
  const handingOver = useDisclosure()

  return (
    <>
      <TabHeader title={t('tabs.More')} actions={<LockButton />} />
      <Content>
        <Card>
          {PLACES.map(({ screen, icon }, index) => (
            <Fragment key={screen}>
              {index > 0 && <Divider />}
              <LinkRow
                icon={icon}
                endIcon={
                  isUnlocked || screen === 'CustomerMenu' ? undefined : 'lock'
                }
                title={t(`tabs.more.${screen}.title`)}
                detail={t(`tabs.more.${screen}.detail`)}
                onPress={() =>
                  screen === 'CustomerMenu'
                    ? handingOver.open()
                    : navigation.navigate(screen)
                }
              />
            </Fragment>
          ))}
        </Card>
      </Content>
      {handingOver.isOpen && <HandOverDialog onClose={handingOver.close} />}
    </>
  )
}
