import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { formatCount } from '@/utils/format-number'

interface StepProps {
  icon: IconName
  label: string
  disabled: boolean
  onPress: () => void
}

function Step({ icon, label, ...props }: StepProps) {
  return (
    <Touchable
      aria-label={label}
      className="size-11 items-center justify-center"
      {...props}
    >
      <View className="size-9 items-center justify-center rounded-lg border border-outline">
        <Icon name={icon} size={16} />
      </View>
    </Touchable>
  )
}

export interface StepperProps {
  /** What is being counted. */
  name: string
  value: number
  min: number
  max: number
  /** Shows the step from one to none as a removal. */
  removes?: boolean
  onStep: (delta: number) => void
  onPressValue: () => void
}

export function Stepper({ name, value, min, max, ...props }: StepperProps) {
  const { t } = useTranslation()
  const isLast = props.removes && value === 1
  return (
    <View className="flex-row items-center">
      <Step
        icon={isLast ? 'trash-2' : 'minus'}
        label={t(isLast ? 'common.remove' : 'common.stepper.fewer', { name })}
        disabled={value <= min}
        onPress={() => props.onStep(-1)}
      />
      <Touchable
        aria-label={t('common.stepper.type', { name, value })}
        className="h-11 min-w-11 items-center justify-center"
        onPress={props.onPressValue}
      >
        <Text variant="title" tone={value < 0 ? 'danger' : 'ink'}>
          {formatCount(value)}
        </Text>
        <View className="h-px w-5 bg-outline" />
      </Touchable>
      <Step
        icon="plus"
        label={t('common.stepper.more', { name })}
        disabled={value >= max}
        onPress={() => props.onStep(1)}
      />
    </View>
  )
}
