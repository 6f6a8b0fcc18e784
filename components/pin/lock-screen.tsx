import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { FullPage } from '@/components/layout/full-page'
import { PinCheck } from '@/components/pin/pin-check'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { useUnlockActions } from '@/hooks/use-unlock'
import { useShieldOnOpenAndClose } from '@/providers/tap-shield-provider'

export function LockScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { unlock } = useUnlockActions()
  useShieldOnOpenAndClose()
  return (
    <FullPage>
      <Content>
        <Button
          variant="link"
          icon="chevron-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <EmptyState icon="lock" title={t('pin.title')} body={t('pin.body')}>
          <Card className="w-full">
            <PinCheck
              offersErase
              submitLabel={t('pin.unlock')}
              onVerified={unlock}
            />
          </Card>
        </EmptyState>
      </Content>
    </FullPage>
  )
}
