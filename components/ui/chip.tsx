import type { PropsWithChildren } from 'react'
import { ScrollView, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { cn } from '@/utils/cn'

interface ChipProps {
  label: string
  isOn: boolean
  onPress: () => void
  role?: 'radio' | 'checkbox'
}

export function Chip({ label, isOn, onPress, role = 'radio' }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      className="min-h-11 min-w-11 max-w-64 justify-center"
      onPress={() => onPress()}
    >
      <View
        className={cn(
          'rounded-full px-4 py-2',
          isOn ? 'bg-primary' : 'bg-chip',
        )}
      >
        <Text
          numberOfLines={1}
          tone={isOn ? 'on-primary' : 'ink'}
          className="font-medium"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}

export function ChipWrap({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>
}

interface ChipChoiceProps<Value> {
  values: readonly Value[]
  value: Value
  labelOf: (value: Value) => string
  onChange: (value: Value) => void
}

/** One chip for each value, of which one is on. */
export function ChipChoice<Value extends string | null>({
  values,
  value,
  labelOf,
  onChange,
}: ChipChoiceProps<Value>) {
  return values.map((option) => (
    <Chip
      key={option ?? ''}
      label={labelOf(option)}
      isOn={option === value}
      onPress={() => onChange(option)}
    />
  ))
}
