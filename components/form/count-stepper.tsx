import { useTranslation } from 'react-i18next'

import { PromptDialog } from '@/components/form/prompt-dialog'
import { Stepper, type StepperProps } from '@/components/ui/stepper'
import { useDisclosure } from '@/hooks/use-disclosure'
import { countField } from '@/schemas/field.schema'

interface CountStepperProps extends Omit<
  StepperProps,
  'onStep' | 'onPressValue'
> {
  /** Of the field in which the count can be typed. */
  label: string
  onChange: (value: number) => void
  onStep?: StepperProps['onStep']
}

/** A stepper whose number can be tapped and typed. */
export function CountStepper({
  label,
  onChange,
  ...stepper
}: CountStepperProps) {
  const { t } = useTranslation()
  const typing = useDisclosure()
  return (
    <>
      <Stepper
        onStep={(delta) => onChange(stepper.value + delta)}
        onPressValue={typing.open}
        {...stepper}
      />
      {typing.isOpen && (
        <PromptDialog
          title={stepper.name}
          field={{ label, kind: 'count' }}
          schema={countField(stepper.min, stepper.max)}
          initialText={String(stepper.value)}
          action={{ label: t('common.done') }}
          onSubmit={(value) => {
            typing.close()
            onChange(value)
          }}
          onClose={typing.close}
        />
      )}
    </>
  )
}
