import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { cn } from '@/utils/cn'

interface OptionProps {
  label: string
  isOn: boolean
  onPress: () => void
  icon?: IconName
}

export function Option({ label, isOn, onPress, icon }: OptionProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isOn}
      className={cn(
        'min-h-12 flex-1 items-center justify-center gap-1 rounded-xl border-2 px-0.5 py-2',
        isOn ? 'border-primary bg-primary-soft' : 'border-line bg-card',
      )}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} />}
      <Text variant="strong" className="text-center text-[13px] leading-[18px]">
        {label}
      </Text>
    </Touchable>
  )
}

export function OptionRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {children}
    </View>
  )
}

interface EitherOrProps {
  question: string
  yes: string
  no: string
  value: boolean
  onChange: (value: boolean) => void
}

export function EitherOr({
  question,
  yes,
  no,
  value,
  onChange,
}: EitherOrProps) {
  return (
    <View className="gap-2">
      <Text tone="muted">{question}</Text>
      <OptionRow label={question}>
        <Option label={yes} isOn={value} onPress={() => onChange(true)} />
        <Option label={no} isOn={!value} onPress={() => onChange(false)} />
      </OptionRow>
    </View>
  )
}
