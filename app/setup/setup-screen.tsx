import { Image } from 'expo-image'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import logo from '@/assets/logo.png'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { FullPage } from '@/components/layout/full-page'
import { NewPinFields } from '@/components/pin/new-pin-fields'
import { BusinessFields } from '@/components/settings/business-fields'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useChooseBackup, useSetUp } from '@/hooks/use-setup'
import { useZodForm } from '@/hooks/use-zod-form'
import { NO_PIN } from '@/schemas/pin.schema'
import { setupSchema } from '@/schemas/settings.schema'
import type { ScreenProps } from '@/types/navigation.type'

export function SetupScreen({ navigation }: ScreenProps<'Setup'>) {
  const { t } = useTranslation()
  const form = useZodForm(setupSchema, {
    businessName: '',
    taxRate: '',
    ...NO_PIN,
  })
  const setUp = useSetUp()
  const choose = useChooseBackup()

  const restore = () =>
    choose.run(undefined, (uri) => {
      if (uri) navigation.navigate('Restore', { uri })
    })

  return (
    <FullPage>
      <FormProvider {...form}>
        <Content>
          <View className="flex-row items-center gap-4 py-2">
            <Image
              accessibilityLabel=""
              source={logo}
              style={{ width: 56, height: 56 }}
            />
            <View className="flex-1">
              <Text role="heading" variant="total">
                {t('setup.title')}
              </Text>
              <Text tone="muted">{t('setup.body')}</Text>
            </View>
          </View>
          <Section title={t('settings.business')}>
            <BusinessFields />
          </Section>
          <NewPinFields />
          <Button
            variant="link"
            icon="upload"
            className="self-center"
            label={t('setup.restore.title')}
            busy={choose.isPending}
            onPress={restore}
          />
        </Content>
      </FormProvider>
      <Footer error={setUp.error ?? choose.error}>
        <FooterButton
          label={t('setup.finish')}
          busy={setUp.isPending}
          onPress={form.handleSubmit((values) => setUp.run(values))}
        />
      </Footer>
    </FullPage>
  )
}
