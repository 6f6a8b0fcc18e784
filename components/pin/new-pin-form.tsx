import { FormProvider } from 'react-hook-form'

import { Content } from '@/components/layout/content'
import { Footer, FooterButton } from '@/components/layout/footer'
import { NewPinFields } from '@/components/pin/new-pin-fields'
import { Text } from '@/components/ui/text'
import type { Saving } from '@/hooks/use-write'
import { useZodForm } from '@/hooks/use-zod-form'
import { newPinSchema, NO_PIN } from '@/schemas/pin.schema'

interface NewPinFormProps {
  intro: string
  submitLabel: string
  saving: Saving
  onSubmit: (pin: string) => void
}

export function NewPinForm({
  intro,
  submitLabel,
  saving,
  onSubmit,
}: NewPinFormProps) {
  const form = useZodForm(newPinSchema, NO_PIN)
  return (
    <FormProvider {...form}>
      <Content>
        <Text tone="muted">{intro}</Text>
        <NewPinFields />
      </Content>
      <Footer error={saving.error}>
        <FooterButton
          label={submitLabel}
          busy={saving.isPending}
          onPress={form.handleSubmit(({ pin }) => onSubmit(pin))}
        />
      </Footer>
    </FormProvider>
  )
}
