import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { StackHeader } from '@/components/layout/stack-header'
import { NewPinForm } from '@/components/pin/new-pin-form'
import { PinCheck } from '@/components/pin/pin-check'
import { Section } from '@/components/ui/card'
import { useSetPin } from '@/hooks/use-pin'
import { useDevice } from '@/providers/device-provider'
import type { ScreenProps } from '@/types/navigation.type'

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation()
  const { feedback } = useDevice()
  const [isVerified, setIsVerified] = useState(false)
  const setPin = useSetPin()

  function finish() {
    feedback.toast(t('pin.change.done'), 'done')
    navigation.goBack()
  }

  return (
    <>
      <StackHeader title={t('pin.change.title')} />
      {isVerified ? (
        <NewPinForm
          intro={t('pin.change.body')}
          submitLabel={t('pin.change.save')}
          saving={setPin}
          onSubmit={(pin) => setPin.run(pin, finish)}
        />
      ) : (
        <Content>
          <Section title={t('pin.change.current')}>
            <PinCheck
              submitLabel={t('pin.change.continue')}
              onVerified={() => setIsVerified(true)}
            />
          </Section>
        </Content>
      )}
    </>
  )
}
