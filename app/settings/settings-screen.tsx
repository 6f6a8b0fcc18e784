import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormField } from '@/components/form/form-field'
import { useLeaveGuard } from '@/components/form/use-leave-guard'
import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { StackHeader } from '@/components/layout/stack-header'
import { BusinessFields } from '@/components/settings/business-fields'
import { RecordsSection } from '@/components/settings/records-section'
import { Card, Section } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/link-row'
import { Text } from '@/components/ui/text'
import { useSettings, useUpdateSettings } from '@/hooks/use-settings'
import { useZodForm } from '@/hooks/use-zod-form'
import { version } from '@/package.json'
import { useDevice } from '@/providers/device-provider'
import { settingsSchema } from '@/schemas/settings.schema'
import type { ScreenProps } from '@/types/navigation.type'
import { plainRate } from '@/utils/format-number'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation()
  const { feedback } = useDevice()
  const { businessName, taxRate, receiptFooter } = useSettings()
  const form = useZodForm(settingsSchema, {
    businessName,
    taxRate: plainRate(taxRate),
    receiptFooter,
  })
  const { isDirty } = form.formState
  const { discardDialog } = useLeaveGuard(isDirty)
  const update = useUpdateSettings()

  function confirmSaved() {
    form.reset(form.getValues())
    feedback.toast(t('settings.saved'), 'done')
  }

  return (
    <FormProvider {...form}>
      <StackHeader title={t('tabs.more.Settings.title')} />
      <Content>
        <Section title={t('settings.business')}>
          <BusinessFields />
          <FormField
            control={form.control}
            name="receiptFooter"
            kind="note"
            label={t('settings.receiptFooter')}
          />
        </Section>
        <Card>
          <LinkRow
            icon="lock"
            title={t('pin.change.title')}
            onPress={() => navigation.navigate('ChangePin')}
          />
        </Card>
        <RecordsSection />
        <Section title={t('settings.about')}>
          <Text variant="title">{t('settings.version', { version })}</Text>
          <Text tone="muted">{t('settings.privacy')}</Text>
        </Section>
      </Content>
      {isDirty && (
        <Footer error={update.error}>
          <FooterButton
            label={t('common.saveChanges')}
            onPress={form.handleSubmit((values) =>
              update.run(values, confirmSaved),
            )}
          />
        </Footer>
      )}
      {discardDialog}
    </FormProvider>
  )
}
